/** What a title says besides the event's name. */
import { ANY_MARK, LONGEST_PHRASE, MARK, SEPARATORS } from './phrases';

const LEAD_IN = String.raw`(?:(?:leider|achtung|d(?:ie|as|er)|diese[sr]?|unsere?|veranstaltung|konzert|vorstellung|termin|ist|wurde|wird|muss|(?:krankheits|wetter|witterungs)bedingt) )*`;
const CAUSE = String.raw`(?:(?:wegen|aufgrund)(?: \p{L}+){1,3} ${LEAD_IN})?`;
const SOME_DATES = String.raw`.*(?:fällt|findet|muss) (?:leider )?(?:a[mn]|i[mn]|vom) `;
const ROUTE = String.raw`(?:(?:vom|auf|ins?) .* (?=verlegt|verschoben))?`;
const SEQUEL = String.raw`(?: werden)?(?: leider)?(?:,? (?:wegen|wg|aufgrund|auf|aus|bis|vom .* auf|due|to|until)\b.*|(?<=verlegt|verschoben) in den .*|(?<=termin):? (?:am )?\d.*)?[.!]*$`;

/** A phrase that says nothing else. "Weihnachten fällt aus" is a play, and "entfällt bei Regen" an if. */
const ALONE = new RegExp(`^(?!${SOME_DATES})${LEAD_IN}${CAUSE}${ROUTE}${MARK}${SEQUEL}`, 'iu');
const SHOUTED =
  /^["„]?(?:ABGESAGT|Abgesagt(?! \p{Ll})|ENTFÄLLT|FÄLLT AUS|VER(?:SCHOBEN|LEGT)(?! (?:vo[mn]|ins?|nach|VO[MN]|INS?|NACH)\b)|AUSVERKAUFT|CANCELL?ED)["“]?[ -]|(?<=\p{Ll}) (?:FÄLLT AUS|VERLEGT)!*$/u;
const TRAILING = new RegExp(
  String.raw`(?<!nicht|fast|regen|wetter),? (?:(?:ist|wurde|wird|leider) )*(?:abgesagt|entfällt|fällt leider aus|fällt wegen .* aus|fällt aus(?= wegen)|verlegt(?= auf| vom| wegen)|(?:(?:auf|ins|in d(?:ie|as|en)) .* )?verschoben|auf (?:den )?\d.* verlegt|ausverkauft)${SEQUEL}`,
  'iu',
);

/** The title without what it says about the event's status, and those words. */
export function splitTitle(written: string): [title: string, phrase: string] {
  if (written.length > 2 * LONGEST_PHRASE || !ANY_MARK.test(written)) return [written, ''];
  const parts = written.split(SEPARATORS);
  const at = parts.findIndex((part, index) => index % 2 === 0 && ALONE.test(part.trim()));
  const phrase = parts[at] ?? (SHOUTED.exec(written) ?? TRAILING.exec(written))?.[0] ?? '';
  const rest =
    at < 0
      ? written.replace(phrase, '')
      : `${parts.slice(0, Math.max(0, at - 1)).join('')} ${parts.slice(at + 2).join('')}`;
  return [rest.trim() || written, phrase];
}

/** Such as "fällt am 7.1. aus". They stay in the title, which other dates may share. */
export const datedAsides = (title: string): string[] =>
  ANY_MARK.test(title) ? title.split(SEPARATORS).filter((part) => /\d\./.test(part)) : [];

/** "Jazz fällt aus" and "Stolpersteine werden verlegt" may be news or names. */
export const mayEndInStatus = (title: string): boolean =>
  /(?<!nicht) (verlegt|fällt aus)[.!]*$/i.test(title);

export const isMarkedPrivate = (title: string): boolean =>
  /[([](privat|private|intern|geschlossene gesellschaft)[)\]]/i.test(title);
