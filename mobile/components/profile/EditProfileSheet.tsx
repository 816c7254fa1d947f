import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/Confirm';
import { Sheet } from '@/components/ui/Sheet';
import { AvatarPicker } from './AvatarPicker';
import { NameFields } from './NameFields';
import { useNamesForm } from './useNamesForm';

export function EditProfileSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const form = useNamesForm();
  const save = (): void => form.save(onClose);

  async function leave(): Promise<void> {
    const question = {
      title: t('profile.discardQuestion'),
      confirmLabel: t('common.discard'),
      danger: true,
    };
    if (!form.isDirty || (await confirm(question))) onClose();
  }

  return (
    <Sheet
      title={t('profile.edit')}
      onClose={() => void leave()}
      footer={<Button label={t('common.save')} busy={form.isSaving} onPress={save} />}
    >
      <AvatarPicker />
      <NameFields control={form.control} onSubmit={save} />
    </Sheet>
  );
}
