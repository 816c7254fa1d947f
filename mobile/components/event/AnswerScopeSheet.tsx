import type { AnswerInput } from '@debei/core/schemas/event-input';
import type { Occurrence } from '@debei/core/recurrence';
import { dayOf } from '@debei/core/time';
import type { Answer } from '@debei/core/vocabulary';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useFormat } from '@/hooks/useFormat';

interface Props {
  answer: Answer;
  date: Occurrence;
  onChoose: (input: AnswerInput) => void;
  onClose: () => void;
}

/** Asks whether an answer is for one date of a series or for all. */
export function AnswerScopeSheet({ answer, date, onChoose, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Sheet
      title={t('event.answer.scope', { answer: t(`vocabulary.answer.${answer}`) })}
      onClose={onClose}
    >
      <RowGroup>
        <ListRow
          icon={CalendarCheck}
          title={t('event.answer.thisDate')}
          subtitle={format.longDate(dayOf(date.startAt))}
          chevron={false}
          onPress={() => onChoose({ answer, occurrenceDate: date.occurrenceDate })}
        />
        <ListRow
          icon={Repeat}
          title={t('event.answer.allDates')}
          subtitle={t('event.answer.allDatesHint')}
          chevron={false}
          onPress={() => onChoose({ answer, replaceDates: true })}
        />
      </RowGroup>
    </Sheet>
  );
}
