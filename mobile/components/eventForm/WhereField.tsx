import { locateAddress } from '@debei/core/region/address';
import { TOWNS, type Town } from '@debei/core/region/towns';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TownSheet } from '@/components/location/TownSheet';
import { Banner } from '@/components/ui/Banner';
import { SelectField } from '@/components/ui/SelectField';
import { WeatherPreview } from '@/components/weather/WeatherPreview';
import { PinField } from './PinField';
import type { DraftProps } from './useDraft';
import type { Where } from './useWhere';
import { WhereSheet } from './WhereSheet';

/** With the locality or postcode by which the town was found, which is more exact. */
const inTown = (address: string, { name, by = [] }: Town & { by?: string[] }): string =>
  [address, ...(by.length === 1 ? by : []), name].join(', ');

/** No town helps an address whose postcode is from elsewhere. */
const lacksTown = (address: string): boolean =>
  TOWNS.some((town) => locateAddress(inTown(address, town), []));

/** The place, what was understood of it, and the forecast there. */
export function WhereField({ draft, change, errorOf, where }: DraftProps & { where: Where }) {
  const { t } = useTranslation();
  const { freeAddress, startAt, endAt, allDay } = draft;
  const { place, name, remember, located, position } = where;
  const [sheet, setSheet] = useState<'search' | 'towns' | null>(null);
  const [search, setSearch] = useState(freeAddress ?? '');

  const understood = located ? t('eventForm.place.inTown', { town: located.town }) : place?.address;

  function choose(venueId: string | null, address: string | null): void {
    change({
      placeId: venueId,
      freeAddress: address,
      position: address === freeAddress ? draft.position : null,
    });
    setSearch(address ?? '');
    setSheet(null);
  }

  return (
    <>
      <SelectField
        label={t('eventForm.place.label')}
        optional
        icon={MapPin}
        text={name ?? freeAddress}
        placeholder={t('eventForm.place.search')}
        hint={draft.position ? t('eventForm.place.pinned') : understood}
        error={errorOf('placeId') ?? errorOf('freeAddress') ?? errorOf('position')}
        onPress={() => setSheet('search')}
        onClear={() => choose(null, null)}
      />
      {freeAddress && !position ? (
        <Banner
          icon={MapPinOff}
          {...(lacksTown(freeAddress)
            ? {
                message: t('eventForm.place.noTown'),
                action: {
                  label: t('eventForm.place.chooseTown'),
                  onPress: () => setSheet('towns'),
                },
              }
            : { message: t('eventForm.place.elsewhere') })}
        />
      ) : null}
      {freeAddress ? <PinField draft={draft} change={change} where={where} /> : null}
      <WeatherPreview {...{ position, startAt, endAt, allDay }} />
      {sheet === 'search' && (
        <WhereSheet
          search={search}
          onSearch={setSearch}
          onVenue={(venue) => {
            remember(venue);
            choose(venue.id, null);
          }}
          onAddress={(address) => choose(null, address)}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'towns' && freeAddress !== null && (
        <TownSheet
          title={t('eventForm.place.chooseTown')}
          onClose={() => setSheet(null)}
          onSelect={(town) => choose(null, inTown(freeAddress, town))}
        />
      )}
    </>
  );
}
