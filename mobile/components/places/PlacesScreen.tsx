import { PLACE_TYPES, type PlaceType } from '@debei/core/vocabulary';
import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import { useTranslation } from 'react-i18next';
import { BrowseHeader } from '@/components/browse/BrowseHeader';
import { DistanceChip } from '@/components/browse/DistanceChip';
import {
  commonQuery,
  isNarrowed,
  useFilters,
  useView,
  type CommonFilters,
} from '@/components/browse/useFilters';
import { useNoResults } from '@/components/browse/useNoResults';
import { useOrigin } from '@/components/location/useOrigin';
import { Chip } from '@/components/ui/Chip';
import { Screen } from '@/components/ui/Screen';
import { placeMotifs } from '@/theme/motifs';
import { PlaceList } from './PlaceList';
import { PlaceMap } from './PlaceMap';

const NO_FILTERS: CommonFilters & { types: PlaceType[] } = { search: '', maxKm: null, types: [] };

export function PlacesScreen() {
  const { t } = useTranslation();
  const { origin } = useOrigin();
  const { chosen, applied, change, reset } = useFilters('places', NO_FILTERS);
  const [{ onMap, otherOrder: byName }, changeView] = useView('places');
  const { types } = chosen;
  const filters = { ...commonQuery(applied), type: types.length > 0 ? types : undefined };
  const noResults = useNoResults('places', isNarrowed(filters) ? reset : null);
  const toggle = (type: PlaceType): void =>
    change({
      types: types.includes(type) ? types.filter((each) => each !== type) : [...types, type],
    });

  const header = (
    <BrowseHeader
      title={t('tabs.places')}
      onMap={onMap}
      onToggleMap={() => changeView({ onMap: !onMap })}
      search={{
        label: t('places.search'),
        value: chosen.search,
        onChangeText: (search) => change({ search }),
      }}
    >
      <DistanceChip value={chosen.maxKm} onChange={(maxKm) => change({ maxKm })} />
      {PLACE_TYPES.map((type) => (
        <Chip
          key={type}
          icon={placeMotifs[type].icon}
          label={t(`vocabulary.placeTypes.${type}`)}
          selected={types.includes(type)}
          onPress={() => toggle(type)}
        />
      ))}
      {origin && !onMap && (
        <Chip
          icon={ArrowDownAZ}
          label={t('places.byName')}
          selected={byName}
          onPress={() => changeView({ otherOrder: !byName })}
        />
      )}
    </BrowseHeader>
  );

  return (
    <Screen tab scroll={false} header={header}>
      {onMap ? (
        <PlaceMap filters={filters} noResults={noResults} />
      ) : (
        <PlaceList
          request={{ ...filters, sort: byName ? 'name' : undefined }}
          noResults={noResults}
        />
      )}
    </Screen>
  );
}
