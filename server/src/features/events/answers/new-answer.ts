import type { AnswerRow } from '../tables';

export const ANSWER_DEFAULTS = {
  firstDate: null,
  companions: 0,
  queued: null,
  inherited: false,
  byHost: false,
  openToMeet: false,
} satisfies Partial<AnswerRow>;

export type NewAnswer = Omit<AnswerRow, keyof typeof ANSWER_DEFAULTS> & Partial<AnswerRow>;

export const newAnswerRow = (fields: NewAnswer): AnswerRow => ({ ...ANSWER_DEFAULTS, ...fields });
