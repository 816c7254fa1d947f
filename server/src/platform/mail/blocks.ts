/** The parts of a mail, as text and as HTML. Styles are inline, since some programs drop all others. */
import type { Change } from '@debei/core/schemas/news';
import escape from 'escape-html';

interface DateCard {
  badge: { month: string; day: number };
  when: string;
  where: string | null;
  isOff?: boolean;
}

/** A string is a paragraph. All of it is plain text. */
export type Block =
  | string
  | { button: string; url: string }
  | { code: string }
  | { quote: string }
  | { changes: Change[] }
  | DateCard;

export function asText(block: Block): string {
  if (typeof block === 'string') return block;
  if ('code' in block) return block.code;
  if ('quote' in block) return block.quote.replace(/^/gm, '> ');
  if ('changes' in block)
    return block.changes.map(({ label, from, to }) => `${label}: ${from} → ${to}`).join('\n');
  if ('badge' in block) return [block.when, block.where].filter(Boolean).join('\n');
  return `${block.button}:\n${block.url}`;
}

const lines = (text: string): string => escape(text).replace(/\n/g, '<br>');

const changeHtml = ({ label, from, to }: Change): string => `<p style="margin:0;padding:6px 0">
<b class="accent" style="font-size:13px;color:#AD4B14">${escape(label)}</b><br>
<s class="soft" style="color:#6B5A4B">${escape(from)}</s><br><b>→ ${escape(to)}</b></p>`;

function dateHtml({ badge, when, where, isOff }: DateCard): string {
  const [tone, fill] = isOff ? ['off', '#6B5A4B'] : ['fill', '#AD4B14'];
  return `<table role="presentation" cellpadding="0" cellspacing="0" style="margin:0 0 16px;font:inherit;color:inherit"><tr>
<td valign="top"><div class="${tone}" style="width:52px;padding:7px 0;border-radius:12px;background:${fill};color:#FFFFFF;font-size:12px;font-weight:700;line-height:15px;text-align:center;text-transform:uppercase">${escape(badge.month)}<br><span style="font-size:21px;line-height:23px">${badge.day}</span></div></td>
<td style="padding-left:12px;line-height:1.35"><b${isOff ? ' style="text-decoration:line-through"' : ''}>${escape(when)}</b>
${where ? `<br><span class="soft" style="font-size:14px;color:#6B5A4B">${escape(where)}</span>` : ''}</td>
</tr></table>`;
}

export function asHtml(block: Block): string {
  if (typeof block === 'string') return `<p style="margin:0 0 16px">${lines(block)}</p>`;
  if ('code' in block)
    return `<p class="tint" style="margin:0 0 16px;padding:16px 8px;border-radius:14px;background:#FBE7D6;text-align:center;font:700 28px/1.2 Menlo,Consolas,monospace;letter-spacing:2px">${escape(block.code)}</p>`;
  if ('quote' in block)
    return `<p class="ground" style="margin:0 0 16px;padding:12px 16px;border-radius:14px;background:#F7F0E2">${lines(block.quote)}</p>`;
  if ('changes' in block)
    return `<div class="tint" style="margin:0 0 16px;padding:8px 16px;border-radius:14px;background:#FBE7D6;line-height:1.4">${block.changes.map(changeHtml).join('')}</div>`;
  if ('badge' in block) return dateHtml(block);
  return `<p style="margin:24px 0 16px"><a class="fill" href="${escape(block.url)}" style="display:block;padding:14px 20px;border-radius:14px;background:#AD4B14;color:#FFFFFF;font-weight:700;text-align:center;text-decoration:none">${escape(block.button)}</a></p>`;
}
