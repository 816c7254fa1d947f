import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import ShieldBan from 'lucide-react-native/icons/shield-ban';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useExportMyDataMutation } from '@/api/me';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { showToast } from '@/components/ui/Toasts';
import { useServices } from '@/context/ServicesContext';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import { useWrite } from '@/hooks/useWrite';
import { PasswordSheet } from './PasswordSheet';

export function AccountSection() {
  const { t } = useTranslation();
  const me = useMe();
  const { today } = useFormat();
  const { sharing } = useServices();
  const write = useWrite();
  const [exportMyData, { isLoading }] = useExportMyDataMutation();
  const [changingPassword, setChangingPassword] = useState(false);

  const download = (): void =>
    void write(() => exportMyData(), {
      onSuccess: (data) =>
        sharing
          .shareFile({
            name: `debei-${me.username}-${today}.json`,
            mimeType: 'application/json',
            text: JSON.stringify(data, null, 2),
          })
          .catch(() => showToast({ message: t('account.download.failed'), tone: 'danger' })),
    });

  return (
    <>
      <RowGroup>
        <ListRow icon={Mail} title={t('auth.email')} subtitle={me.email} />
        <ListRow
          icon={KeyRound}
          title={t(me.hasPassword ? 'account.password.change' : 'account.password.set')}
          onPress={() => setChangingPassword(true)}
        />
        <ListRow
          icon={ShieldBan}
          title={t('friends.blocked.title')}
          onPress={() => router.push('/blocked')}
        />
        <ListRow
          icon={Download}
          title={t('account.download.label')}
          subtitle={t('account.download.hint')}
          chevron={false}
          disabled={isLoading}
          onPress={download}
        />
      </RowGroup>
      {changingPassword && <PasswordSheet onClose={() => setChangingPassword(false)} />}
    </>
  );
}
