import { useTranslation } from 'react-i18next';
import { AvatarPicker } from '@/components/profile/AvatarPicker';
import { NameFields } from '@/components/profile/NameFields';
import { useNamesForm } from '@/components/profile/useNamesForm';
import { StepFrame, type StepProps } from './StepFrame';

export function NameStep(step: StepProps) {
  const { t } = useTranslation();
  const form = useNamesForm();
  return (
    <StepFrame step={step} title={t('setup.name.title')} text={t('setup.name.text')} draft={form}>
      <AvatarPicker />
      <NameFields control={form.control} onSubmit={() => form.save(step.onNext)} replaceOnFocus />
    </StepFrame>
  );
}
