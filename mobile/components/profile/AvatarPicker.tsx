import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/Confirm';
import { useMe } from '@/hooks/useMe';
import { usePickPhoto } from '@/hooks/usePickPhoto';
import { useRoom } from '@/hooks/useRoom';
import { space } from '@/theme/tokens';
import type { AvatarDraft } from './useAvatar';

interface Props {
  avatar: AvatarDraft;
  displayName: string;
}

export function AvatarPicker({ avatar, displayName }: Props) {
  const { t } = useTranslation();
  const { id } = useMe();
  const { isTall } = useRoom();
  const confirm = useConfirm();
  const pick = usePickPhoto('avatar', avatar.choose);

  async function remove(): Promise<void> {
    const question = {
      title: t('profile.photo.removeQuestion'),
      confirmLabel: t('common.remove'),
      danger: true,
    };
    if (await confirm(question)) avatar.choose(null);
  }

  return (
    <View style={isTall ? styles.stacked : styles.inLine}>
      <Avatar user={{ id, displayName, avatarUrl: avatar.uri }} size={isTall ? 112 : 72} />
      <View style={[styles.actions, isTall && styles.centred]}>
        <Button
          compact
          variant="secondary"
          icon={Camera}
          label={t(avatar.uri ? 'profile.photo.change' : 'profile.photo.add')}
          busy={avatar.isSaving}
          onPress={pick}
        />
        {avatar.uri && (
          <Button
            compact
            variant="quietDanger"
            label={t('profile.photo.remove')}
            disabled={avatar.isSaving}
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
