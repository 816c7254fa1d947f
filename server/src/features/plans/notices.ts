/** What guests hear about a poll, their place and their missing answer. */
import { isPoll } from '@debei/core/recurrence';
import { dotted } from '@debei/core/text';
import type { Day } from '@debei/core/time';
import type { Answer } from '@debei/core/vocabulary';
import { eventNotice, type NoticeFacts } from '../events/event-notice';
import { hidesHost } from '../events/host';
import type { EventRow } from '../events/tables';
import type { NoticeKind, Reading } from '../notices/notice';

interface About {
  eventId: string;
  /** Null for a single event, and for all dates. */
  occurrenceDate: Day | null;
}

export type Question = About &
  ({ kind: 'confirm' } | { kind: 'nudge' | 'nudgeToVote'; actorId?: string });
export type AnswerEntered = About & { kind: 'answerEntered'; actorId?: string; answer: Answer };

const en = {
  picked: 'The date is set.',
  pickedWaiting: 'The date is set. You’re on the waiting list.',
  movedUp: 'A place came free, and it’s yours.',
  confirm: 'Are you in this time?',
  nudge: (name: string) => `${name} is waiting for your answer.`,
  nudgeToVote: (name: string) => `${name} would like to know when you can.`,
  host: 'The host',
  waiting: 'Waiting list',
  answers: { going: 'Going', maybe: 'Maybe', no: 'No' },
  entered: (name: string, answer: string) => `${name} entered an answer for you: ${answer}.`,
};

const de: typeof en = {
  picked: 'Der Termin steht.',
  pickedWaiting: 'Der Termin steht. Du bist auf der Warteliste.',
  movedUp: 'Ein Platz ist frei geworden: Du bist dabei.',
  confirm: 'Bist du diesmal dabei?',
  nudge: (name) => `${name} wartet auf deine Antwort.`,
  nudgeToVote: (name) => `${name} möchte wissen, wann du kannst.`,
  host: 'Der Gastgeber',
  waiting: 'Warteliste',
  answers: { going: 'Dabei', maybe: 'Vielleicht', no: 'Nein' },
  entered: (name, answer) => `${name} hat für dich eingetragen: ${answer}.`,
};

const TEXTS = { de, en };

const withDate = (body: string, { date, where, dates }: NoticeFacts & Reading) =>
  date && { body, detail: dotted(dates.when(date), where) };

const hostName = ({ actor, locale }: Reading): string => actor?.displayName ?? TEXTS[locale].host;

/** An open meetup's host may have chosen not to be named. */
export const hostToName = (event: EventRow): string | undefined =>
  hidesHost(event) ? undefined : (event.hostId ?? undefined);

const QUESTION = { switch: 'invitations', icon: 'reminder' } as const;

export const PLAN_NOTICES: Record<string, NoticeKind> = {
  datePicked: eventNotice({
    switch: 'changes',
    icon: 'confirmed',
    mail: 'always',
    marksEvent: true,
    answerable: true,
    word: (_, facts) =>
      withDate(TEXTS[facts.locale][facts.isWaiting ? 'pickedWaiting' : 'picked'], facts),
  }),
  movedUp: eventNotice({
    switch: 'changes',
    icon: 'confirmed',
    mail: 'always',
    answerable: true,
    word: (_, facts) =>
      facts.myAnswer === 'going' && !facts.isWaiting
        ? withDate(TEXTS[facts.locale].movedUp, facts)
        : null,
  }),
  confirm: eventNotice({
    ...QUESTION,
    answerable: true,
    word: (_, facts) => withDate(TEXTS[facts.locale].confirm, facts),
  }),
  nudge: eventNotice({
    ...QUESTION,
    answerable: true,
    word: (_, facts) => withDate(TEXTS[facts.locale].nudge(hostName(facts)), facts),
  }),
  nudgeToVote: eventNotice({
    ...QUESTION,
    answerable: true,
    word(_, facts) {
      const texts = TEXTS[facts.locale];
      return isPoll(facts.event) ? { body: texts.nudgeToVote(hostName(facts)) } : null;
    },
  }),
  answerEntered: eventNotice<AnswerEntered>({
    switch: 'changes',
    icon: 'person',
    answerable: true,
    word({ answer }, facts) {
      const texts = TEXTS[facts.locale];
      const entry = answer === 'going' && facts.isWaiting ? texts.waiting : texts.answers[answer];
      return withDate(texts.entered(hostName(facts), entry), facts);
    },
  }),
};
