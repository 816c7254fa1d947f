import type { news as english } from '../en/news';

export const news: typeof english = {
  inbox: 'Chats und Neuigkeiten',
  title: 'Neuigkeiten',
  new: 'Neu',
  emptyTitle: 'Noch nichts Neues',
  emptyText: 'Einladungen, Antworten und Änderungen an deinen Plänen landen hier.',
  plan: 'Etwas planen',
  waiting: 'Es ist voll, du stehst auf der Warteliste.',
  changed: 'Der Plan hat sich geändert',
  change: '{{label}}: vorher {{from}}, jetzt {{to}}',
  reason: 'Grund',
  reasonHint: 'Alle, die das Event sehen, können ihn lesen.',
  whyCancelled: 'Grund der Absage',
  reached: {
    phone: 'Debei erreicht dich per Push auf deinem Handy.',
    browser: 'Debei erreicht dich per Push in deinem Browser.',
    both: 'Debei erreicht dich per Push auf deinem Handy und im Browser.',
    elseMail: 'Klappt das nicht, per E-Mail.',
    mail: 'Debei erreicht dich per E-Mail an {{email}}.',
    inAppOnly: 'Neues siehst du nur, wenn du Debei öffnest. Absagen erreichen dich trotzdem.',
  },
};
