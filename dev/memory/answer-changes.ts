import { eachOnce } from '@debei/server/features/events/access';
import type {
  answerChangeStores,
  Reach,
} from '@debei/server/features/events/answers/change-stores';
import type { AnswerRow } from '@debei/server/features/events/tables';
import type { MemoryDb } from './memory-db';

const within =
  ({ eventId, from }: Reach) =>
  (row: AnswerRow): boolean =>
    row.eventId === eventId && (row.occurrenceDate ?? from) >= from;

export function memoryAnswerChangeStores(db: MemoryDb): ReturnType<typeof answerChangeStores> {
  const answers = db.table('answers');

  function read(reach: Reach): AnswerRow[] {
    const earlier = answers
      .find({ eventId: reach.eventId, inherited: false })
      .filter((row) => !within(reach)(row))
      .filter(
        ({ eventId, userId }) =>
          reach.concernsAll || db.table('guests').find({ eventId, userId }).length > 0,
      );
    return [
      ...answers.find(within(reach)),
      ...new Map(earlier.map((row) => [row.userId, row])).values(),
    ];
  }

  return {
    answersInReach: {
      read: async (reaches) => reaches.flatMap(read),
      async replace(reaches, rows) {
        for (const reach of reaches) answers.remove(within(reach));
        const isNew = ({ eventId, userId, occurrenceDate }: AnswerRow): boolean =>
          answers.find({ eventId, userId, occurrenceDate: [occurrenceDate] }).length === 0;
        answers.insert(rows.filter(isNew));
      },
    },
    respondents: {
      answersOn: async (dates) =>
        dates.flatMap(({ day, ...person }) =>
          answers.find({ ...person, occurrenceDate: [null, day] }),
        ),
      of: async (eventId) => eachOnce(answers.find({ eventId, inherited: false })),
    },
  };
}
