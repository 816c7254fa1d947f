/** The one layout of all mails. It loads no picture or font, so opening a mail tells nobody. */
import type { Locale } from '@debei/core/vocabulary';
import escape from 'escape-html';
import { asHtml, asText, type Block } from './blocks';
import type { Mail } from './mailer';

interface MailContent {
  to: string;
  locale: Locale;
  subject: string;
  heading: string;
  blocks: Block[];
  /** Why this mail came. */
  footnote: string;
  /** A POST to this address must unsubscribe with no further step. */
  unsubscribe?: { label: string; url: string };
}

const FONT = "font-family:-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";

const DARK = `@media (prefers-color-scheme:dark){
.ground{background:#1C1C1C!important}.card{background:#2C2C2C!important;color:#F7F0E2!important}
.soft{color:#BFB4A5!important}.accent{color:#FF8C42!important}.tint{background:#43301F!important}
.fill{background:#FF8C42!important}.off{background:#BFB4A5!important}.fill,.off{color:#1C1C1C!important}}`;

export function composeMail({
  to,
  locale,
  subject,
  heading,
  blocks,
  footnote,
  unsubscribe,
}: MailContent): Mail {
  const wayOut = unsubscribe && {
    text: `\n${unsubscribe.label}: ${unsubscribe.url}`,
    html: `<br><a class="soft" href="${escape(unsubscribe.url)}" style="display:inline-block;padding:12px 0;color:#6B5A4B">${escape(unsubscribe.label)}</a>`,
    headers: {
      'List-Unsubscribe': `<${unsubscribe.url}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
  return {
    to,
    subject: subject.replace(/\s+/g, ' '),
    headers: { 'Auto-Submitted': 'auto-generated', ...wayOut?.headers },
    text: `${[heading, ...blocks.map(asText), footnote].join('\n\n')}${wayOut?.text ?? ''}\n`,
    html: `<!doctype html>
<html lang="${locale}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"><meta name="color-scheme" content="light dark"><title>${escape(subject)}</title><style>${DARK}</style></head>
<body class="ground" style="margin:0;background:#F7F0E2">
<table role="presentation" width="100%" class="ground" style="background:#F7F0E2"><tr><td align="center" style="padding:24px 12px">
<table role="presentation" width="100%" style="max-width:480px;${FONT};font-size:16px;line-height:1.5;color:#311C0C;text-align:left;word-break:break-word">
<tr><td class="accent" style="padding:0 4px 16px;font-size:30px;font-weight:800;color:#AD4B14">Debei</td></tr>
<tr><td class="card" style="padding:24px 20px 8px;border-radius:20px;background:#FFFFFF">
<h1 style="margin:0 0 12px;font-size:23px;line-height:1.25">${escape(heading)}</h1>
${blocks.map(asHtml).join('\n')}
</td></tr>
<tr><td class="soft" style="padding:16px 4px;font-size:14px;color:#6B5A4B">${escape(footnote)}${wayOut?.html ?? ''}</td></tr>
</table>
</td></tr></table>
</body>
</html>
`,
  };
}
