import { distinct } from '@debei/core/collections';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ReportAction } from '@/components/safety/ReportAction';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toasts';
import { useServices } from '@/context/ServicesContext';
import { splitAtLinks } from './links';
import type { Row } from './rows';

interface Props {
  row: Row;
  onClose: () => void;
}

/** What a long press offers. It repeats the links, which a screen reader cannot tap in a bubble. */
export function MessageSheet({ row, onClose }: Props) {
  const { t } = useTranslation();
  const { sharing, outbox } = useServices();
  const links = splitAtLinks(row.text).flatMap(({ href }) => href ?? []);

  async function copy(): Promise<void> {
    await sharing.copy(row.text);
    onClose();
    showToast({ message: t('chat.message.copied') });
  }

  function discard(): void {
    onClose();
    const isQueued = outbox
      .messages()
      .some(({ clientId, seq }) => clientId === row.clientId && !seq);
    if (!isQueued) return showToast({ message: t('chat.message.sentMeanwhile') });
    outbox
      .discard(row.clientId)
      .catch(() => showToast({ message: t('chat.composer.notStored'), tone: 'danger' }));
  }

  return (
    <Sheet title={row.author?.displayName ?? t('common.deletedUser')} onClose={onClose}>
      <Card compact tinted>
        <Text numberOfLines={4}>{row.text}</Text>
      </Card>
      <RowGroup>
        <ListRow
          icon={Copy}
          title={t('chat.message.copy')}
          chevron={false}
          onPress={() => void copy()}
        />
        {distinct(links).map((href) => (
          <ListRow
            key={href}
            icon={ExternalLink}
            title={t('chat.message.openLink')}
            subtitle={href}
            chevron={false}
            onPress={() => void Linking.openURL(href)}
          />
        ))}
        {row.status === 'queued' && (
          <ListRow
            danger
            icon={Trash}
            title={t('common.discard')}
            subtitle={t('chat.status.queued')}
            chevron={false}
            onPress={discard}
          />
        )}
        {row.id && <ReportAction target={{ kind: 'message', id: row.id }} onClosed={onClose} />}
      </RowGroup>
    </Sheet>
  );
}
