import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Copy from 'lucide-react-native/icons/copy';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useCalendarFeedQuery, useResetCalendarFeedMutation } from '@/api/calendarFeed';
import { QueryState } from '@/components/shell/QueryState';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toasts';
import { useServices } from '@/context/ServicesContext';
import { useConfirmedWrite } from '@/hooks/useConfirmedWrite';
import { radius } from '@/theme/tokens';

/** `inDoubt` while the address may just have been replaced. */
function FeedAddress({ url, inDoubt }: { url: string; inDoubt: boolean }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const confirmedWrite = useConfirmedWrite();
  const [resetFeed] = useResetCalendarFeedMutation();

  const openCalendar = (): void =>
    void Linking.openURL(url.replace(/^https?:/, 'webcal:')).catch(() =>
      showToast({ message: t('device.feed.noCalendar') }),
    );
  const copy = (): void =>
    void sharing.copy(url).then(
      () => showToast({ message: t('device.feed.copied'), tone: 'positive' }),
      () => showToast({ message: t('event.copyFailed'), tone: 'danger' }),
    );
  const reset = (): void =>
    void confirmedWrite({
      title: t('device.feed.reset.question'),
      message: t('device.feed.reset.text'),
      confirmLabel: t('device.feed.reset.confirm'),
      danger: true,
      send: () => resetFeed(),
      done: t('device.feed.reset.done'),
    });

  return (
    <>
      <RowGroup>
        <ListRow
          icon={CalendarPlus}
          title={t('device.feed.open.title')}
          subtitle={t('device.feed.open.text')}
          disabled={inDoubt}
          onPress={openCalendar}
        />
        <ListRow
          icon={Copy}
          title={t('device.feed.copy.title')}
          subtitle={t('device.feed.copy.text')}
          chevron={false}
          disabled={inDoubt}
          onPress={copy}
        />
      </RowGroup>
      <Card compact>
        <Text variant="small" weight="semibold">
          {t('device.feed.private')}
        </Text>
        <Text selectable variant="small" color="softInk" testID="feed-address">
          {url}
        </Text>
      </Card>
      <RowGroup>
        <ListRow
          icon={RotateCcw}
          danger
          chevron={false}
          title={t('device.feed.reset.label')}
          onPress={reset}
        />
      </RowGroup>
    </>
  );
}

export function CalendarFeedSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const feed = useCalendarFeedQuery();
  return (
    <Sheet title={t('device.feed.title')} onClose={onClose}>
      <Text color="softInk">{t('device.feed.text')}</Text>
      <QueryState query={feed} skeleton={<Skeleton height={320} radius={radius.row} />}>
        {feed.data && <FeedAddress url={feed.data.url} inDoubt={feed.isFetching || feed.isError} />}
      </QueryState>
    </Sheet>
  );
}
