import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';

export function NoConnection() {
  const { t } = useTranslation();
  return (
    <EmptyState icon={CloudOff} title={t('shell.notSaved.title')} text={t('shell.notSaved.text')} />
  );
}
