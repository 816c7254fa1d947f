import type { NewsItem } from '@debei/core/schemas/news';
import { ANSWERS, type Answer } from '@debei/core/vocabulary';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnswerEventMutation } from '@/api/events';
import { AnswerButton } from '@/components/event/AnswerButton';
import { Text } from '@/components/ui/Text';
import { useWrite } from '@/hooks/useWrite';
import { space } from '@/theme/tokens';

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

  async function choose(answer: Answer): Promise<void> {
    if (answer === chosen) return;
    setTap({ answer, on: question });
    const input = { id: eventId, answer, occurrenceDate, replaceDates: !occurrenceDate };
    if (!(await write(() => answerEvent(input)))) setTap(null);
  }

  return (
    <>
      <View
        role="group"
        aria-label={t('calendar.invitations.answer', { title })}
        style={styles.answers}
      >
        {ANSWERS.map((answer) => (
          <AnswerButton
            key={answer}
            answer={answer}
            selected={answer === chosen}
            onPress={() => void choose(answer)}
          />
        ))}
      </View>
      {chosen === 'going' && question.isWaiting && (
        <Text role="status" variant="label" color="accent">
          {t('news.waiting')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
