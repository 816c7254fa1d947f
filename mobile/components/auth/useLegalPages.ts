import { LEGAL_PAGES } from '@debei/core/vocabulary';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useLegalLinksQuery } from '@/api/auth';
import type { Action } from '@/components/ui/Button';

/** Those that the operator has set up. */
export function useLegalPages(): Action[] {
  const { t } = useTranslation();
  const { data } = useLegalLinksQuery();
  return LEGAL_PAGES.flatMap((page) => {
    const url = data?.[page];
    return url ? { label: t(`auth.legal.${page}`), onPress: () => void Linking.openURL(url) } : [];
  });
}
