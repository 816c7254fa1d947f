import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateMeMutation } from '@/api/me';
import { InterestsPicker, type Taste } from '@/components/profile/InterestsPicker';
import { useMe } from '@/hooks/useMe';
import { useWrite } from '@/hooks/useWrite';
import { StepFrame, type StepProps } from './StepFrame';

export function InterestsStep(step: StepProps) {
  const { t } = useTranslation();
  const { interests, personalise } = useMe();
  const [taste, setTaste] = useState<Taste>({ interests, personalise });
  const [updateMe, { isLoading }] = useUpdateMeMutation();
  const write = useWrite();
  const save = (onSuccess: () => void): void => void write(() => updateMe(taste), { onSuccess });
  return (
    <StepFrame
      step={step}
      title={t('setup.interests.title')}
      text={t('setup.interests.text')}
      draft={{ save, isSaving: isLoading }}
    >
      <InterestsPicker value={taste} onChange={setTaste} />
    </StepFrame>
  );
}
