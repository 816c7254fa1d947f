import { LIMITS } from '@debei/core/limits';
import { CATEGORIES, type Category } from '@debei/core/vocabulary';
import MapPin from 'lucide-react-native/icons/map-pin';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecommendedInfiniteQuery } from '@/api/discover';
import { EventRow } from '@/components/cards/EventRow';
import { ReasonTags } from '@/components/discover/ReasonTags';
import { TownSheet } from '@/components/location/TownSheet';
import { QueryState } from '@/components/shell/QueryState';
import { BackHeader } from '@/components/ui/BackHeader';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SelectField } from '@/components/ui/SelectField';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { Text } from '@/components/ui/Text';
import { WeatherChips } from '@/components/weather/WeatherChips';
import { categoryMotifs } from '@/theme/motifs';

/** The Recommended row of a member with the chosen town and interests. */
export function PreviewScreen() {
  const { t } = useTranslation();
  const [town, setTown] = useState('');
  const [interests, setInterests] = useState<Category[]>([]);
  const [isChoosing, setChoosing] = useState(false);
  const query = useRecommendedInfiniteQuery({ town, interests, limit: LIMITS.recommendedRow });

  function chooseTown({ name }: { name: string }): void {
    setTown(name);
    setChoosing(false);
  }

  return (
    <Screen header={<BackHeader title={t('curator.preview.title')} fallback="/curator" />}>
      <SelectField
        icon={MapPin}
        label={t('curator.preview.town')}
        text={town}
        placeholder={t('curator.preview.noTown')}
        onPress={() => setChoosing(true)}
        onClear={() => setTown('')}
      />
      <ChoiceChips
        multiple
        label={t('curator.preview.interests')}
        options={CATEGORIES.map((value) => ({
          value,
          label: t(`vocabulary.categories.${value}`),
          icon: categoryMotifs[value].icon,
        }))}
        value={interests}
        onChange={setInterests}
      />
      <SectionHeading title={t('curator.preview.row')} />
      <QueryState query={query} skeleton={<SkeletonRows />}>
        {({ pages }) => (
          <WeatherChips pages={pages}>
            {pages[0]?.items.map((event, index) => (
              <EventRow key={event.id} event={event}>
                <ReasonTags event={event} />
                <Text variant="caption" weight="bold" color="softInk">
                  {t('curator.preview.rank', { rank: index + 1, count: event.score })}
                </Text>
              </EventRow>
            ))}
            {pages[0]?.items.length === 0 && (
              <EmptyState
                icon={Sparkles}
                title={t('curator.preview.none')}
                text={t('curator.preview.noneHint')}
              />
            )}
          </WeatherChips>
        )}
      </QueryState>
      {isChoosing && (
        <TownSheet
          title={t('curator.preview.town')}
          onClose={() => setChoosing(false)}
          selected={town}
          onSelect={chooseTown}
        />
      )}
    </Screen>
  );
}
