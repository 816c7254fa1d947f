import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { useNewsInfiniteQuery } from '@/api/news';
import { itemsOf } from '@/api/paging';
import { PagedList } from '@/components/cards/PagedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLanguage } from '@/hooks/useLanguage';
import { NewsRow } from './NewsRow';
import { useReadOnSight } from './useReadOnSight';

export function NewsList() {
  const { t } = useTranslation();
  const query = useNewsInfiniteQuery(useLanguage(), { refetchOnMountOrArgChange: true });
  const items = itemsOf(query.data?.pages);
  const newIds = new Set(useReadOnSight(items.filter(({ read }) => !read)).map(({ id }) => id));
  return (
    <PagedList
      query={query}
      items={items}
      renderRow={(item) => <NewsRow item={item} isNew={newIds.has(item.id)} />}
      empty={
        <EmptyState
          icon={Bell}
          title={t('news.emptyTitle')}
          text={t('news.emptyText')}
          action={{ label: t('news.plan'), onPress: () => router.push('/events/new') }}
        />
      }
    />
  );
}
