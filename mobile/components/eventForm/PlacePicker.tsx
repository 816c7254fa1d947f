import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '@/components/ui/Field';
import { SearchField } from '@/components/ui/SearchField';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { useVenue } from './useVenue';
import { VenueList } from './VenueList';

interface Props extends FieldProps {
  /** A place's id. */
  value: string | null;
  onChange: (placeId: string | null) => void;
}

/** Picks one of our venues. `WhereField` also takes a free address. */
export function PlacePicker({ value, onChange, ...field }: Props) {
  const { t } = useTranslation();
  const { name, remember } = useVenue(value);
  const [search, setSearch] = useState<string | null>(null);
  return (
    <>
      <SelectField
        {...field}
        icon={MapPin}
        text={name}
        placeholder={t('eventForm.place.searchVenues')}
        onPress={() => setSearch('')}
        onClear={() => onChange(null)}
      />
      {search !== null && (
        <Sheet
          tall
          title={field.label}
          onClose={() => setSearch(null)}
          toolbar={
            <SearchField
              autoFocus
              label={t('eventForm.place.searchVenues')}
              value={search}
              onChangeText={setSearch}
            />
          }
        >
          <VenueList
            search={search}
            onSelect={(place) => {
              remember(place);
              onChange(place.id);
              setSearch(null);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
