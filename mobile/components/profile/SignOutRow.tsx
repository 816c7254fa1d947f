import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { useLogOutMutation } from '@/api/auth';
import { useUnsentCount } from '@/components/chat/useUnsentCount';
import { useConfirm } from '@/components/ui/Confirm';
import { ListRow } from '@/components/ui/ListRow';
import { useOnline } from '@/hooks/useOnline';
import { useAppDispatch } from '@/store/hooks';
import { signedOut } from '@/store/session';

export function SignOutRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const online = useOnline();
  const [logOut, { isLoading }] = useLogOutMutation();
  const count = useUnsentCount();
  const label = t('account.signOut.label');

  async function endSession(): Promise<boolean> {
    const { error } = await logOut();
    return !error || error.code === 'unauthorized';
  }

  async function signOut(): Promise<void> {
    const question = { title: t('account.signOut.question'), confirmLabel: label };
    const warning = count > 0 && { message: t('chat.unsent', { count }), danger: true };
    if (!(await confirm({ ...question, ...warning }))) return;
    // Someone handing their phone on must be able to clear it without a connection too.
    const mayLeave =
      (online && (await endSession())) ||
      (await confirm({
        title: t('account.signOut.unreachable.title'),
        message: t('account.signOut.unreachable.text'),
        confirmLabel: t('account.signOut.unreachable.confirm'),
        danger: true,
      }));
    if (mayLeave) dispatch(signedOut('requested'));
  }

  return (
    <ListRow
      icon={LogOut}
      title={label}
      chevron={false}
      disabled={isLoading}
      onPress={() => void signOut()}
    />
  );
}
