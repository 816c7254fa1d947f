import type { UnseenNews } from '@debei/core/schemas/news';
import { useUnseenNewsQuery } from '@/api/news';
import { useLanguage } from '@/hooks/useLanguage';
import { useOptionalMe } from '@/hooks/useMe';

const NOTHING: UnseenNews = { items: [], unread: 0 };

export function useUnseen(): UnseenNews {
  return useUnseenNewsQuery(useLanguage(), { skip: !useOptionalMe() }).currentData ?? NOTHING;
}
