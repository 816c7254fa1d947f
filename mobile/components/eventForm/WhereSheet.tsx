import { locateAddress } from '@debei/core/region/address';
import type { Place } from '@debei/core/schemas/place';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { VenueList } from './VenueList';

interface Props {
  /** What is typed. The field keeps it, so that closing the sheet loses nothing. */
  search: string;
  onSearch: (search: string) => void;
  onVenue: (place: Place) => void;
  onAddress: (address: string) => void;
  onClose: () => void;
}

/** One field that both searches our venues and takes a free address. */
export function WhereSheet({ search, onSearch, onVenue, onAddress, onClose }: Props) {
  const { t } = useTranslation();
  const address = search.trim();
  const town = locateAddress(address, [])?.town;
  return (
    <Sheet
      tall
      title={t('eventForm.place.label')}
      onClose={onClose}
      toolbar={
        <SearchField
          autoFocus
          label={t('eventForm.place.search')}
          value={search}
          onChangeText={onSearch}
          enterKeyHint="done"
          onSubmitEditing={() => address && onAddress(address)}
        />
      }
    >
      {address !== '' && (
        <RowGroup>
          <ListRow
            leading={<IconTile icon={MapPinPlus} size={44} />}
            title={t('eventForm.place.useAddress', { address })}
            subtitle={
              town ? t('eventForm.place.inTown', { town }) : t('eventForm.place.ownAddress')
            }
            chevron={false}
            onPress={() => onAddress(address)}
          />
        </RowGroup>
      )}
      <VenueList search={search} onSelect={onVenue} />
    </Sheet>
  );
}
