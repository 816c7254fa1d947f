import { leadingOption } from '@debei/core/poll';
import type { EventDetail } from '@debei/core/schemas/event';
import { dotted } from '@debei/core/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePickDateMutation } from '@/api/plans';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toasts';
import { useFormat } from '@/hooks/useFormat';
import { useWrite } from '@/hooks/useWrite';
import { useVoteWords } from './useVoteWords';

export function PickDateSheet({ event, onClose }: { event: EventDetail; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const write = useWrite();
  const voteWords = useVoteWords();
  const [pickDate, { isLoading }] = usePickDateMutation();
  const leading = leadingOption(event.occurrences);
  const [day, setDay] = useState((leading ?? event.occurrence).occurrenceDate);

  function onSuccess(): void {
    onClose();
    showToast({ message: t('plans.poll.picked'), tone: 'positive' });
  }

  return (
    <Sheet
      title={t('plans.poll.pick')}
      onClose={onClose}
      footer={
        <Button
          vanishes
          label={t('plans.poll.pickDay', { date: format.shortDate(day) })}
          busy={isLoading}
          onPress={() => void write(() => pickDate({ id: event.id, day }), { onSuccess })}
        />
      }
    >
      <RowGroup>
        {event.occurrences.map((option) => (
          <ChoiceRow
            key={option.occurrenceDate}
            title={dotted(
              format.shortDate(option.occurrenceDate),
              !event.allDay && format.time(option.startAt),
            )}
            subtitle={dotted(voteWords(option.counts), option === leading && t('plans.poll.best'))}
            selected={option.occurrenceDate === day}
            onPress={() => setDay(option.occurrenceDate)}
          />
        ))}
      </RowGroup>
      <Text variant="small" color="softInk">
        {t('plans.poll.pickText')}
      </Text>
    </Sheet>
  );
}
