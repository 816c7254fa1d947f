/** The one layout of all mails. It loads no picture or font, so opening a mail tells nobody. */
import type { Locale } from '@debei/core/vocabulary';
import escape from 'escape-html';
import type { Mail } from './mailer';

/** A paragraph, a button, or a code to type. All of it is plain text. */
type Block = string | { button: string; url: string } | { code: string };

export interface MailContent {
  to: string;
  locale: Locale;
  subject: string;
  heading: string;
  blocks: Block[];
  /** Why this mail came. */
  footnote: string;
}

const FONT = "font-family:-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";

function asText(block: Block): string {
  if (typeof block === 'string') return block;
  return 'code' in block ? block.code : `${block.button}:\n${block.url}`;
}

function asHtml(block: Block): string {
  if (typeof block === 'string') return `<p style="margin:0 0 16px">${escape(block)}</p>`;
  if ('code' in block) {
    return `<p style="margin:0 0 16px;padding:16px 8px;border-radius:14px;background:#FBE7D6;text-align:center;font:700 28px/1.2 Menlo,Consolas,monospace;letter-spacing:2px">${escape(block.code)}</p>`;
  }
  return `<p style="margin:24px 0"><a href="${escape(block.url)}" style="display:block;padding:14px 20px;border-radius:14px;background:#AD4B14;color:#FFFFFF;font-weight:700;text-align:center;text-decoration:none">${escape(block.button)}</a></p>`;
}

export function composeMail({ to, locale, subject, heading, blocks, footnote }: MailContent): Mail {
  return {
    to,
    subject: subject.replace(/\s+/g, ' '),
    text: `${[heading, ...blocks.map(asText), footnote].join('\n\n')}\n`,
    html: `<!doctype html>
<html lang="${locale}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"><title>${escape(subject)}</title></head>
<body style="margin:0;background:#F7F0E2">
<table role="presentation" width="100%" style="background:#F7F0E2"><tr><td align="center" style="padding:32px 16px">
<table role="presentation" width="100%" style="max-width:480px;${FONT};font-size:16px;line-height:1.5;color:#311C0C;text-align:left;word-break:break-word">
<tr><td style="padding:0 4px 16px;font-size:30px;font-weight:800;color:#AD4B14">Debei</td></tr>
<tr><td style="padding:28px 24px 12px;border-radius:20px;background:#FFFFFF">
<h1 style="margin:0 0 12px;font-size:23px;line-height:1.25">${escape(heading)}</h1>
${blocks.map(asHtml).join('\n')}
</td></tr>
<tr><td style="padding:16px 4px;font-size:14px;color:#6B5A4B">${escape(footnote)}</td></tr>
</table>
</td></tr></table>
</body>
</html>
`,
  };
}
