import { netChanges } from '@debei/core/changes';
import { distinct } from '@debei/core/collections';
import { dayOf } from '@debei/core/time';
import type { Locale } from '@debei/core/vocabulary';
import { dateWording } from '@debei/core/wording';
import type { Block } from '../../platform/mail/blocks';
import { composeMail } from '../../platform/mail/compose';
import type { Mail } from '../../platform/mail/mailer';
import type { AppSettings } from '../../platform/settings';
import { MAIL_TEXTS } from './mail-texts';
import type { MailRow } from './news-tables';
import type { Happening } from './notice';
import { sentenceOf, type Worded } from './wording';

function dateBlock(happening: Happening, locale: Locale): Block {
  const dates = dateWording(locale);
  const day = dayOf(happening.startAt);
  const badge = { month: dates.shortMonth(day), day: Number(day.slice(8)) };
  return {
    badge,
    when: dates.timeRange(happening),
    where: happening.where,
    isOff: happening.isOff,
  };
}

/** One mail for a notice, or for a bundle in its order. Null if the changes undid each other. */
export function noticeMail(
  { PUBLIC_URL }: Pick<AppSettings, 'PUBLIC_URL'>,
  parts: readonly Worded<MailRow>[],
): Mail | null {
  const last = parts.at(-1);
  if (!last?.recipient.email) return null;
  const { kind, notice, token, words } = last;
  const { email: to, locale } = last.recipient;
  const { title, happening, options = [], quote, note, question } = words;
  const dates = happening ? [happening] : options;
  const texts = MAIL_TEXTS[locale];

  const changes = netChanges(parts.flatMap((part) => part.words.changes ?? []));
  const others = parts.map((part) => part.words).filter((each) => !each.changes?.length);
  if (changes.length + others.length === 0) return null;
  const isBundle = parts.length > 1;
  const gist = isBundle ? texts.severalChanges : words.body;
  const paragraphs = isBundle
    ? [gist, ...distinct(others.map(sentenceOf))]
    : [dates.length + changes.length > 0 ? (words.lead ?? gist) : sentenceOf(words)];

  const links = `${PUBLIC_URL}/mail/${token}`;
  const button = question
    ? {
        button:
          question === 'poll' ? texts.vote : question.myAnswer ? texts.changeAnswer : texts.answer,
        url: `${links}/answer`,
      }
    : {
        button: words.button ?? (notice.eventId ? texts.viewEvent : texts.open),
        url: PUBLIC_URL + words.path,
      };
  const why = kind.switch === 'desk' ? texts.whyDesk : texts.whyOptional;
  return composeMail({
    to,
    locale,
    subject: words.subject ?? `${title}: ${gist.replace(/\.$/, '')}`,
    heading: title,
    blocks: [
      ...paragraphs,
      changes.length > 0 && { changes },
      quote && { quote },
      ...dates.map((date) => dateBlock(date, locale)),
      note,
      words.button !== null && button,
    ].filter((block): block is Block => Boolean(block)),
    footnote: kind.switch ? why : texts.whyAlways,
    unsubscribe: kind.switch
      ? { label: texts.unsubscribe, url: `${links}/unsubscribe` }
      : undefined,
  });
}
