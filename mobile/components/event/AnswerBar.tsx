import type { EventDetail } from '@debei/core/schemas/event';
import type { AnswerInput } from '@debei/core/schemas/event-input';
import type { Answer } from '@debei/core/vocabulary';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EventChatButton } from '@/components/chat/EventChatButton';
import { PollBar } from '@/components/plans/PollBar';
import { isVoting, mustWait } from '@/components/plans/standing';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme/tokens';
import { AnswerButtons } from './AnswerButtons';
import { AnswerScopeSheet } from './AnswerScopeSheet';
import { useAnswer } from './useAnswer';
import { useEarlyAnswer } from './useEarlyAnswer';

interface Props {
  event: EventDetail;
  isOver: boolean;
}

export function AnswerBar({ event, isOver }: Props) {
  const { t } = useTranslation();
  const give = useAnswer(event.id);
  const [undecided, setUndecided] = useState<Answer | null>(null);
  const isSeries = event.recurrence === 'weekly';
  const isCancelled = event.status === 'cancelled';

  function send(input: AnswerInput): void {
    setUndecided(null);
    give(input);
  }

  function choose(answer: Answer): void {
    const isConfirming = event.confirmEachDate && !event.canEdit && answer !== 'no';
    if (isConfirming) send({ answer, occurrenceDate: event.occurrence.occurrenceDate });
    else if (isSeries) setUndecided(answer);
    else if (answer !== event.myAnswer) send({ answer });
  }

  useEarlyAnswer(event.id, isCancelled || isOver || isVoting(event) ? undefined : choose);

  const over = isSeries ? t('errors.codes.event_over') : t('event.answer.over');
  return (
    <View style={styles.bar}>
      {isCancelled || isOver ? (
        <Text variant="strong" color={isCancelled ? 'danger' : 'softInk'} style={styles.fill}>
          {isCancelled
            ? t(event.withdrawn ? 'sources.withdrawnText' : 'errors.codes.event_cancelled')
            : over}
        </Text>
      ) : isVoting(event) ? (
        <PollBar event={event} />
      ) : (
        <AnswerButtons
          label={t('event.answer.label')}
          chosen={event.myAnswer}
          isFull={mustWait(event)}
          onChoose={choose}
          style={styles.fill}
        />
      )}
      <EventChatButton event={event} />
      {undecided && (
        <AnswerScopeSheet
          answer={undecided}
          date={event.occurrence}
          onChoose={send}
          onClose={() => setUndecided(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
});
