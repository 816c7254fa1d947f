import type { EventDetail } from '@debei/core/schemas/event';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAnswer } from '@/components/event/useAnswer';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { PickDateSheet } from './PickDateSheet';

/** In the answer bar while guests vote. The host ends the poll here. */
export function PollBar({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const give = useAnswer(event.id);
  const [isPicking, setPicking] = useState(false);

  if (event.canEdit) {
    return (
      <>
        <Button
          icon={CalendarCheck}
          label={t('plans.poll.pick')}
          onPress={() => setPicking(true)}
          style={styles.fill}
        />
        {isPicking && <PickDateSheet event={event} onClose={() => setPicking(false)} />}
      </>
    );
  }
  const hasVoted = event.occurrences.some(({ myAnswer }) => myAnswer);
  return (
    <>
      <Text variant="small" color="softInk" style={styles.fill}>
        {t(hasVoted ? 'plans.poll.voted' : 'plans.poll.prompt')}
      </Text>
      {!hasVoted && (
        <Button
          compact
          variant="secondary"
          label={t('plans.poll.none')}
          onPress={() => give({ answer: 'no' })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
