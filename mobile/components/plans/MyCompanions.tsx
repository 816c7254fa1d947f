import type { EventDetail } from '@debei/core/schemas/event';
import { useAnswerEventMutation } from '@/api/events';
import { useWrite } from '@/hooks/useWrite';
import { CompanionStepper } from './CompanionStepper';

export function MyCompanions({ event }: { event: EventDetail }) {
  const write = useWrite();
  const [answerEvent] = useAnswerEventMutation();
  const { id, occurrence, myAnswer, attendees } = event;
  return (
    <CompanionStepper
      event={event}
      guest={myAnswer ? attendees[0] : undefined}
      onChange={(companions) =>
        void write(() =>
          answerEvent({
            id,
            answer: 'going',
            companions,
            occurrenceDate: occurrence.occurrenceDate,
          }),
        )
      }
    />
  );
}
