import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecommendedInfiniteQuery } from '@/api/discover';
import { itemsOf } from '@/api/paging';
import { PagedList } from '@/components/cards/PagedList';
import { BackHeader } from '@/components/ui/BackHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { WeatherChips } from '@/components/weather/WeatherChips';
import { useOptionalMe } from '@/hooks/useMe';
import { RecommendedTile } from './RecommendedTile';
import { StillOnEntry } from './StillOnEntry';
import { useWhySheet } from './useWhySheet';

/** The whole ranking, of which Discover's row shows the top. */
export function RecommendedScreen() {
  const { t } = useTranslation();
  const personalise = useOptionalMe()?.personalise;
  const why = useWhySheet();
  const query = useRecommendedInfiniteQuery({});
  const pages = query.data?.pages;
  const events = useMemo(() => itemsOf(pages), [pages]);
  const stillOn = pages?.[0]?.stillOn;
  const adjust = { label: t('discover.offer.action'), onPress: why.personalise };

  const header = (
    <BackHeader
      title={t(personalise ? 'discover.recommended.personal' : 'discover.recommended.picks')}
      actions={<IconButton icon={SlidersHorizontal} {...adjust} />}
    />
  );
  const empty = (
    <EmptyState
      icon={Sparkles}
      title={t('discover.recommended.none')}
      text={t('discover.recommended.noneHint')}
      action={adjust}
    />
  );

  return (
    <Screen scroll={false} header={header}>
      <WeatherChips pages={pages}>
        <PagedList
          query={query}
          items={events}
          renderRow={(event) => <RecommendedTile event={event} onExplain={why.explain} />}
          header={<StillOnEntry inList stillOn={stillOn} of={{ ranked: true }} />}
          empty={!stillOn?.count && empty}
        />
      </WeatherChips>
      {why.sheet}
    </Screen>
  );
}
