import type { DeskTasks, EventVersion } from '@debei/core/schemas/desk';
import { dotted } from '@debei/core/text';
import { dateWording } from '@debei/core/wording';
import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Split from 'lucide-react-native/icons/split';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  useChangeEventsMutation,
  useDismissDoubleMutation,
  useSettleConflictMutation,
} from '@/api/sources';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { useWrite } from '@/hooks/useWrite';
import { themedStyles } from '@/theme/themedStyles';
import { TaskCard } from './TaskCard';

interface VersionProps {
  version: EventVersion;
  /** Who says so, if no source does. */
  origin: string;
  eventId?: string;
  showTitle?: boolean;
}

function Version({ version, origin, eventId, showTitle }: VersionProps) {
  const { t } = useTranslation();
  const { locale, today } = useFormat();
  // "Monday" is hard to compare with "Tuesday, 8 June".
  const dates = dateWording(locale, today, { namesNearDays: false });
  const styles = useStyles();
  const words = (
    <>
      <Text variant="caption" weight="bold" color="softInk">
        {version.sources.join(', ') || origin}
      </Text>
      {showTitle && <Text variant="label">{version.title}</Text>}
      <Text variant="small">
        {dotted(
          dates.timeRange(version),
          version.recurrence === 'weekly' && t('invite.link.weekly'),
          version.where,
        )}
      </Text>
    </>
  );
  return eventId ? (
    <Touchable role="link" style={styles.version} onPress={() => router.push(`/events/${eventId}`)}>
      {words}
    </Touchable>
  ) : (
    <View style={styles.version}>{words}</View>
  );
}

export function DoubleTask({ id, first, second }: DeskTasks['doubles'][number]) {
  const { t } = useTranslation();
  const write = useWrite();
  const [dismiss] = useDismissDoubleMutation();
  const [changeEvents, { isLoading }] = useChangeEventsMutation();
  return (
    <TaskCard
      icon={Copy}
      kicker={t('desk.double.label')}
      title={first.title}
      actions={[
        { label: t('desk.double.different'), onPress: () => void write(() => dismiss(id)) },
        {
          label: t('desk.bulk.merge.label'),
          busy: isLoading,
          onPress: () =>
            void write(() => changeEvents({ action: 'merge', ids: [first.id, second.id] })),
        },
      ]}
    >
      {[first, second].map((version) => (
        <Version
          key={version.id}
          version={version}
          origin={t('desk.fromDesk')}
          eventId={version.id}
          showTitle
        />
      ))}
    </TaskCard>
  );
}

export function ConflictTask({
  id,
  eventId,
  listed,
  offered,
  isAboutDates,
}: DeskTasks['conflicts'][number]) {
  const { t } = useTranslation();
  const write = useWrite();
  const [settle] = useSettleConflictMutation();
  return (
    <TaskCard
      icon={Split}
      tone="danger"
      kicker={t('desk.conflict.label')}
      title={listed.title}
      actions={(['listed', 'offered'] as const).map((keep) => ({
        label: t(`desk.conflict.${keep}`),
        onPress: () => void write(() => settle({ id, keep })),
      }))}
    >
      <Text variant="small" color="softInk">
        {t(isAboutDates ? 'desk.conflict.datesText' : 'desk.conflict.text')}
      </Text>
      <Version version={listed} origin={t('desk.conflict.now')} eventId={eventId} />
      <Version version={offered} origin={t('desk.columns.source')} />
    </TaskCard>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  version: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.chip,
    backgroundColor: colors.ground,
  },
}));
