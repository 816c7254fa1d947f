import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { LocationChoice, type LocationChoiceProps } from './LocationChoice';

interface Props extends LocationChoiceProps {
  onClose: () => void;
}

export function LocationSheet({ onClose, ...choice }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('location.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <Text color="softInk">{t('location.question')}</Text>
      <LocationChoice {...choice} />
    </Sheet>
  );
}
