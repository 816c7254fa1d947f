import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSetAvatarMutation } from '@/api/me';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/Confirm';
import { showToast } from '@/components/ui/Toasts';
import { useServices } from '@/context/ServicesContext';
import { useMe } from '@/hooks/useMe';
import { useOnline } from '@/hooks/useOnline';
import { useRoom } from '@/hooks/useRoom';
import { useWrite } from '@/hooks/useWrite';
import { useAppDispatch } from '@/store/hooks';
import { userUpdated } from '@/store/session';
import { space } from '@/theme/tokens';

/** Saves by itself, as soon as a photo is chosen. */
export function AvatarPicker({ displayName }: { displayName: string }) {
  const { t } = useTranslation();
  const me = useMe();
  const { photos } = useServices();
  const online = useOnline();
  const { isTall } = useRoom();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const write = useWrite();
  const [setAvatar, { isLoading }] = useSetAvatarMutation();

  const save = (photo: Blob | null): void =>
    void write(() => setAvatar(photo), { onSuccess: (user) => dispatch(userUpdated(user)) });
  const choose = (): void =>
    void photos.pick().then(
      (photo) => photo && save(photo),
      () => showToast({ message: t('errors.codes.unreadable_image'), tone: 'danger' }),
    );

  async function remove(): Promise<void> {
    const question = {
      title: t('profile.photo.removeQuestion'),
      confirmLabel: t('common.remove'),
      danger: true,
    };
    if (await confirm(question)) save(null);
  }

  return (
    <View style={isTall ? styles.stacked : styles.inLine}>
      <Avatar user={{ ...me, displayName }} size={isTall ? 112 : 72} />
      <View style={[styles.actions, isTall && styles.centred]}>
        <Button
          compact
          variant="secondary"
          icon={Camera}
          label={t(me.avatarUrl ? 'profile.photo.change' : 'profile.photo.add')}
          busy={isLoading}
          onPress={online ? choose : () => showToast({ message: t('errors.offlineWrite') })}
        />
        {me.avatarUrl && (
          <Button
            compact
            variant="quietDanger"
            label={t('profile.photo.remove')}
            disabled={isLoading}
            onPress={() => void remove()}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { alignItems: 'center', gap: space.sm, paddingTop: space.md },
  inLine: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  actions: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  centred: { justifyContent: 'center' },
});
