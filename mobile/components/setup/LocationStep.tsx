import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonaliseSwitch } from '@/components/interests/PersonaliseSwitch';
import { LocationChoice } from '@/components/location/LocationChoice';
import { RowGroup } from '@/components/ui/RowGroup';
import { useMe } from '@/hooks/useMe';
import { useRoom } from '@/hooks/useRoom';
import { StepFrame, type StepProps } from './StepFrame';
import { StepPicture } from './StepPicture';

export function LocationStep(step: StepProps) {
  const { t } = useTranslation();
  const { interests, personalise } = useMe();
  const { isTall } = useRoom();
  // Interests without personalisation mean that it was switched off a step ago.
  const [hasDeclined] = useState(interests.length > 0 && !personalise);
  const personaliseSwitch = (
    <RowGroup>
      <PersonaliseSwitch />
    </RowGroup>
  );
  return (
    <StepFrame step={step} title={t('setup.location.title')} text={t('setup.location.text')}>
      {isTall ? <StepPicture icon={MapPin} /> : personaliseSwitch}
      <LocationChoice personalises={!hasDeclined} />
      {isTall && personaliseSwitch}
    </StepFrame>
  );
}
