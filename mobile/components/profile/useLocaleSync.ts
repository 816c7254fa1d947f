import { useEffect } from 'react';
import { useUpdateMeMutation } from '@/api/me';
import { useLanguage } from '@/hooks/useLanguage';
import { useOnline } from '@/hooks/useOnline';
import { useAppStore } from '@/store/hooks';
import { selectUser } from '@/store/session';

/** Pushes and mails come in the language of the app that was opened last. */
export function useLocaleSync(): void {
  const store = useAppStore();
  const locale = useLanguage();
  const online = useOnline();
  const [updateMe] = useUpdateMeMutation();

  // The account's locale is read, not watched: two devices would overrule each other without end.
  useEffect(() => {
    const user = selectUser(store.getState());
    if (online && user && user.locale !== locale) void updateMe({ locale });
  }, [locale, online, store, updateMe]);
}
