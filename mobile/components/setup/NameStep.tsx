import { useTranslation } from 'react-i18next';
import { ProfileFields } from '@/components/profile/ProfileFields';
import { useAvatar } from '@/components/profile/useAvatar';
import { useNamesForm } from '@/components/profile/useNamesForm';
import { StepFrame, type StepProps } from './StepFrame';

export function NameStep(step: StepProps) {
  const { t } = useTranslation();
  const form = useNamesForm('setup.names');
  const avatar = useAvatar({ atOnce: true });
  return (
    <StepFrame step={step} title={t('setup.name.title')} text={t('setup.name.text')} draft={form}>
      <ProfileFields
        avatar={avatar}
        control={form.control}
        onSubmit={() => form.save(step.onNext)}
        replaceOnFocus
      />
    </StepFrame>
  );
}
