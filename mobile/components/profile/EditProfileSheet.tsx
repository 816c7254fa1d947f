import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useGuardedClose } from '@/hooks/useGuardedClose';
import { ProfileFields } from './ProfileFields';
import { useAvatar } from './useAvatar';
import { useNamesForm } from './useNamesForm';

export function EditProfileSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const form = useNamesForm();
  const avatar = useAvatar();
  const save = (): void => form.save(() => avatar.save(onClose));
  const close = useGuardedClose(form.isDirty || avatar.isDirty, onClose);

  return (
    <Sheet
      title={t('profile.edit')}
      onClose={close}
      footer={
        <Button label={t('common.save')} busy={form.isSaving || avatar.isSaving} onPress={save} />
      }
    >
      <ProfileFields avatar={avatar} control={form.control} onSubmit={save} />
    </Sheet>
  );
}
