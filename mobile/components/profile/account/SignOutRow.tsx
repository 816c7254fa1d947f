import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnsent } from '@/components/chat/useOutgoing';
import { useConfirm } from '@/components/ui/Confirm';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/context/ServicesContext';
import { useOnline } from '@/hooks/useOnline';
import { useAppDispatch } from '@/store/hooks';
import { endSession, endSessionLater } from '@/store/leftSessions';
import { signedOut } from '@/store/session';

export function SignOutRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const online = useOnline();
  const { notifications } = useServices();
  const [isEnding, setEnding] = useState(false);
  const count = useUnsent().length;
  const label = t('account.signOut.label');

  function endNow(): Promise<boolean> {
    setEnding(true);
    return dispatch(endSession()).finally(() => setEnding(false));
  }

  /** Someone handing their phone on must be able to clear it without a connection too. */
  async function endLater(): Promise<boolean> {
    const confirmed = await confirm({
      title: t('account.signOut.unreachable.title'),
      message: t('account.signOut.unreachable.text'),
      confirmLabel: t('account.signOut.unreachable.confirm'),
      danger: true,
    });
    if (!confirmed) return false;
    notifications.unregister();
    await dispatch(endSessionLater());
    return true;
  }

  async function signOut(): Promise<void> {
    const question = { title: t('account.signOut.question'), confirmLabel: label };
    const warning = count > 0 && { message: t('chat.unsent', { count }), danger: true };
    if (!(await confirm({ ...question, ...warning }))) return;
    if ((online && (await endNow())) || (await endLater())) dispatch(signedOut('requested'));
  }

  return (
    <ListRow
      icon={LogOut}
      title={label}
      chevron={false}
      disabled={isEnding}
      onPress={() => void signOut()}
    />
  );
}
