/** The attributions that the region data's licences ask for, by what each source gave. */
export const REGION_CREDITS = [
  { subject: 'boundaries', credit: '© GeoBasis-DE / BKG (Daten verändert)' },
  { subject: 'towns', credit: 'GeoNames (CC BY 4.0)' },
  { subject: 'localities', credit: 'DB InfraGO (CC BY 4.0, ODbL)' },
  { subject: 'postcodes', credit: '© OpenStreetMap contributors (ODbL)' },
] as const;
