/** Tells a host who has answered, in one item for each event. */
import { byId, distinct, groupBy } from '@debei/core/collections';
import { isPoll } from '@debei/core/recurrence';
import type { Instant } from '@debei/core/time';
import type { Write } from '../../../platform/write';
import { noticeKind } from '../../notices/notice';
import { notify } from '../../notices/notify';
import type { AboutEvent } from '../event-notice';
import type { EventRow } from '../tables';
import type { NamedAnswer } from './latest-stores';

const MOST_NAMED = 3;
const REPLIES = ['voted', 'going', 'waiting', 'maybe', 'no'] as const;

const en = {
  more: (count: number) => `${count} more`,
  going: ['said yes', 'said yes'],
  waiting: ['is on the waiting list', 'are on the waiting list'],
  voted: ['has voted', 'have voted'],
  maybe: ['said maybe', 'said maybe'],
  no: ['can’t make it', 'can’t make it'],
};
const de: typeof en = {
  more: (count) => `${count} weitere`,
  going: ['hat zugesagt', 'haben zugesagt'],
  waiting: ['steht auf der Warteliste', 'stehen auf der Warteliste'],
  voted: ['hat abgestimmt', 'haben abgestimmt'],
  maybe: ['kommt vielleicht', 'kommen vielleicht'],
  no: ['kann nicht', 'können nicht'],
};
const TEXTS = { de, en };

/** It names nobody: the answers are read as they then stand. */
interface Answered extends AboutEvent {
  since: Instant;
}

interface Facts {
  event: EventRow;
  /** Each person's latest, the newest first. */
  answers: NamedAnswer[];
}

/** A no to one of a poll's days says nothing of the others. */
function replyOf(
  event: EventRow,
  { answer, occurrenceDate, queued }: NamedAnswer,
): (typeof REPLIES)[number] {
  if (isPoll(event) && occurrenceDate) return 'voted';
  return answer === 'going' && queued ? 'waiting' : answer;
}

export function tellHost(tx: Write, { id, hostId }: EventRow): void {
  if (hostId) notify<Answered>(tx, [hostId], { kind: 'answered', eventId: id, since: tx.now });
}

export const answeredNotice = noticeKind<Answered, Facts>({
  switch: 'answers',
  icon: 'group',
  mail: 'never',
  grouped: true,
  async gather({ stores }, all) {
    const notices = all.map(({ notice }) => notice);
    const events = byId(await stores.events.byIds(distinct(notices.map(({ eventId }) => eventId))));
    const answersTo = groupBy(await stores.latestAnswers.since(notices), ({ eventId }) => eventId);
    return ({ notice: { eventId }, userId }) => {
      const event = events.get(eventId);
      const answers = answersTo.get(eventId)?.filter((each) => each.userId !== userId) ?? [];
      return event?.hostId === userId && event.status === 'active' ? { event, answers } : null;
    };
  },
  word(_, { event, answers, blockedIds, dates, locale }) {
    const texts = TEXTS[locale];
    const sentences = REPLIES.flatMap((reply) => {
      const names = answers
        .filter((each) => replyOf(event, each) === reply && !blockedIds.includes(each.userId))
        .map(({ name, occurrenceDate: day }) =>
          day && event.recurrence === 'weekly' ? `${name} (${dates.dayAndMonth(day)})` : name,
        );
      if (names.length === 0) return [];
      if (names.length > MOST_NAMED) names.push(texts.more(names.splice(MOST_NAMED - 1).length));
      const who = new Intl.ListFormat(locale === 'en' ? 'en-GB' : locale).format(names);
      return `${who} ${texts[reply][names.length > 1 ? 1 : 0]}.`;
    });
    return sentences.length > 0
      ? { title: event.title, body: sentences.join(' '), path: `/events/${event.id}` }
      : null;
  },
});
