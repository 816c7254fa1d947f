import BellRing from 'lucide-react-native/icons/bell-ring';
import Share from 'lucide-react-native/icons/share';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

const STEPS = [
  ['share', Share],
  ['add', SquarePlus],
  ['open', BellRing],
] as const;

export function HomeScreenSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('device.homeScreen.title')}
      onClose={onClose}
      footer={<Button label={t('device.homeScreen.done')} onPress={onClose} />}
    >
      <Text color="softInk">{t('device.homeScreen.text')}</Text>
      <RowGroup>
        {STEPS.map(([step, icon], index) => (
          <ListRow
            key={step}
            icon={icon}
            title={`${index + 1}. ${t(`device.homeScreen.${step}.title`)}`}
            subtitle={t(`device.homeScreen.${step}.text`)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
