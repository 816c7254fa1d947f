import type { NewsItem } from '@debei/core/schemas/news';
import type { Answer } from '@debei/core/vocabulary';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnswerEventMutation, useGetEventQuery } from '@/api/events';
import { AnswerButtons } from '@/components/event/AnswerButtons';
import { mustWait } from '@/components/plans/standing';
import { Text } from '@/components/ui/Text';
import { useWrite } from '@/hooks/useWrite';

interface Props extends Pick<NewsItem, 'title' | 'occurrenceDate'> {
  eventId: string;
  question: NonNullable<NewsItem['question']>;
}

export function NewsAnswers({ eventId, occurrenceDate, title, question }: Props) {
  const { t } = useTranslation();
  const write = useWrite();
  const [answerEvent] = useAnswerEventMutation();
  // A tap shows at once, until the server words the question anew.
  const [tap, setTap] = useState<{ answer: Answer; on: Props['question'] } | null>(null);
  const chosen = tap?.on === question ? tap.answer : question.myAnswer;
  const isGoing = question.myAnswer === 'going';
  // A notice knows whether a yes waits, but only the event knows whether it would.
  const { currentData: event } = useGetEventQuery(
    { id: eventId, occurrenceDate: occurrenceDate ?? undefined },
    { skip: isGoing },
  );

  async function choose(answer: Answer): Promise<void> {
    if (answer === chosen) return;
    setTap({ answer, on: question });
    const input = { id: eventId, answer, occurrenceDate, replaceDates: !occurrenceDate };
    if (!(await write(() => answerEvent(input)))) setTap(null);
  }

  return (
    <>
      <AnswerButtons
        label={t('calendar.invitations.answer', { title })}
        chosen={chosen}
        isFull={isGoing ? question.isWaiting : event && mustWait(event)}
        onChoose={(answer) => void choose(answer)}
      />
      {chosen === 'going' && question.isWaiting && (
        <Text role="status" variant="label" color="accent">
          {t('news.waiting')}
        </Text>
      )}
    </>
  );
}
