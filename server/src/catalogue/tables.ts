export interface CatalogueChangeRow {
  /** A public event or a place, which may be gone. */
  id: string;
  version: number;
}

export interface CatalogueTables {
  catalogue: { version: number };
  catalogueChanges: CatalogueChangeRow;
}
