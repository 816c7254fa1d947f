import { useTranslation } from 'react-i18next';
import { useUpdateMeMutation } from '@/api/me';
import { TownList } from '@/components/location/TownList';
import { PersonaliseSwitch } from '@/components/profile/PersonaliseSwitch';
import { RowGroup } from '@/components/ui/RowGroup';
import { useMe } from '@/hooks/useMe';
import { useWrite } from '@/hooks/useWrite';
import { StepFrame, type StepProps } from './StepFrame';

export function LocationStep(step: StepProps) {
  const { t } = useTranslation();
  const { homeTown } = useMe();
  const [updateMe] = useUpdateMeMutation();
  const write = useWrite();
  return (
    <StepFrame step={step} title={t('setup.location.title')} text={t('setup.location.text')}>
      <RowGroup>
        <PersonaliseSwitch />
      </RowGroup>
      <TownList
        selected={homeTown}
        onSelect={({ name }) => void write(() => updateMe({ homeTown: name, personalise: true }))}
      />
    </StepFrame>
  );
}
