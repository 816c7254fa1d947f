import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toasts';
import { useServices } from '@/context/ServicesContext';

interface Props {
  url: string;
  onClose: () => void;
}

/** Browsers share and copy only straight after a tap, which a slow connection can outlast. */
export function LinkSheet({ url, onClose }: Props) {
  const { t } = useTranslation();
  const { sharing } = useServices();

  async function copy(): Promise<void> {
    try {
      await sharing.copy(url);
      showToast({ message: t('invite.copied'), tone: 'positive' });
      onClose();
    } catch {
      showToast({ message: t('event.copyFailed'), tone: 'danger' });
    }
  }

  return (
    <Sheet
      title={t('invite.share')}
      onClose={onClose}
      footer={<Button icon={Copy} label={t('invite.copy')} onPress={copy} />}
    >
      <Card compact>
        <Text selectable>{url}</Text>
      </Card>
    </Sheet>
  );
}
