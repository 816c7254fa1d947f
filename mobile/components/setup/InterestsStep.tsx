import { useTranslation } from 'react-i18next';
import { InterestsPicker } from '@/components/interests/InterestsPicker';
import { useTasteForm } from '@/components/interests/useTasteForm';
import { StepFrame, type StepProps } from './StepFrame';

export function InterestsStep(step: StepProps) {
  const { t } = useTranslation();
  const form = useTasteForm('setup.taste');
  return (
    <StepFrame
      step={step}
      title={t('setup.interests.title')}
      text={t('setup.interests.text')}
      draft={form}
    >
      <InterestsPicker value={form.taste} onChange={form.change} />
    </StepFrame>
  );
}
