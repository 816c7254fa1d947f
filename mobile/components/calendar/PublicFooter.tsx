import { useTranslation } from 'react-i18next';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useOnline } from '@/hooks/useOnline';
import { FoldButton } from './FoldButton';
import type { PublicList } from './usePublicList';

const MOST_SKELETONS = 3;

/** What stands for the public events that are not on screen. */
export function PublicFooter({ list }: { list: PublicList }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const { query, unseen: count } = list;
  const events =
    list.items.length > 0
      ? t('calendar.morePublic', { count, number: format.number(count) })
      : t('calendar.count.public', { count });

  if (!list.isWaiting) {
    const label = list.isFolded ? events : t('calendar.fewer');
    return list.isFoldable ? <FoldButton label={label} onPress={list.toggle} /> : null;
  }
  if (!online) {
    return (
      <Text variant="small" color="softInk">
        {t('calendar.publicOffline', { events })}
      </Text>
    );
  }
  if (query.error && !query.isFetching)
    return <FoldButton label={`${events}: ${t('common.retry')}`} onPress={list.load} />;
  return <SkeletonRows leading="avatar" count={Math.min(count, MOST_SKELETONS)} />;
}
