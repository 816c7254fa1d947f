import type { Source, SourceDecision } from '@debei/core/schemas/sources';
import { dayOf } from '@debei/core/time';
import { router } from 'expo-router';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Moon from 'lucide-react-native/icons/moon';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useDecideSourceMutation } from '@/api/sources';
import { useReasonText } from '@/components/imports/useReasonText';
import { Text } from '@/components/ui/Text';
import { useConfirmedWrite } from '@/hooks/useConfirmedWrite';
import { useFormat } from '@/hooks/useFormat';
import { useWrite } from '@/hooks/useWrite';
import { useRenewal } from '../sources/useRenewal';
import { TaskCard, type TaskAction } from './TaskCard';

export const NEED_LOOKS = {
  held: { icon: CirclePause, tone: 'accent' },
  failing: { icon: TriangleAlert, tone: 'danger' },
  silent: { icon: Moon, tone: 'neutral' },
} as const;

/** `isOpen` on the source's own screen. */
export function SourceTask({ source, isOpen }: { source: Source; isOpen?: boolean }) {
  const { t } = useTranslation();
  const [format, reasonText] = [useFormat(), useReasonText()];
  const [write, ask] = [useWrite(), useConfirmedWrite()];
  const [decideSource] = useDecideSourceMutation();
  const renewal = useRenewal(source);
  const { id, name, need, failure, failingSince, heldCount: count } = source;
  if (!need) return null;

  const decide = (decision: SourceDecision['decision']): TaskAction => ({
    label: t(`sources.decide.${decision}`),
    onPress: () => void write(() => decideSource({ id, decision })),
  });
  const withdraw = (): Promise<void> =>
    ask({
      title: t('sources.withdraw.question', { count }),
      message: t('sources.withdraw.text'),
      confirmLabel: t('sources.decide.withdraw'),
      danger: true,
      send: () => decideSource({ id, decision: 'withdraw' }),
    });

  const since = (instant: string): { date: string } => ({
    date: format.dayAndMonth(dayOf(instant)),
  });
  const { text, actions } = {
    held: {
      text: t('sources.heldText', { count }),
      actions: [decide('keep'), { ...decide('withdraw'), onPress: () => void withdraw() }],
    },
    failing: {
      text:
        failure &&
        failingSince &&
        `${reasonText(failure)} ${t('sources.failingText', since(failingSince))}`,
      actions: [renewal],
    },
    silent: {
      text:
        source.eventCount > 0
          ? t('sources.staleText', since(source.changedAt))
          : t('sources.emptyText'),
      actions: [decide('wait'), renewal],
    },
  }[need];
  const open = { label: t('curator.view'), onPress: () => router.push(`/curator/source?id=${id}`) };

  return (
    <TaskCard
      {...NEED_LOOKS[need]}
      kicker={t(`sources.need.${need}`)}
      title={name}
      actions={isOpen ? actions : [open, ...actions]}
    >
      <Text variant="small" color="softInk">
        {text}
      </Text>
    </TaskCard>
  );
}
