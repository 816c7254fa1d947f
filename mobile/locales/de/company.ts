import { GROUP_LINK_TEXTS } from '@debei/core/links/group-texts';
import type { company as en } from '../en/company';

export const company: typeof en = {
  meet: {
    title: 'Leute kennenlernen',
    meetup: 'Offener Treff',
    switch: 'Ich möchte Leute kennenlernen',
    switchHint:
      'Nur für dieses Event. Wer das auch sagt, sieht Name, Bild und gemeinsame Interessen.',
    switchHintSeries:
      'Nur für diesen Termin. Wer das auch sagt, sieht Name, Bild und gemeinsame Interessen.',
    others_one: 'Eine Person hier möchte Leute kennenlernen.',
    others_other: '{{count}} Personen hier möchten Leute kennenlernen.',
    sayYes: 'Sag zu, um mitzumachen.',
    first: 'Du machst den Anfang. Wer das auch sagt, erscheint hier.',
    shared: 'Ihr mögt beide: {{interests}}',
  },
  before: {
    action: 'Vorher treffen',
    hint: 'Ein privater Plan mit eigenem Chat',
    title: 'Vorher: {{title}}',
    afterwards: 'Danach',
  },
  meetup: {
    showHost: 'Meinen Namen zeigen',
    showHostOn: 'Alle sehen, dass du einlädst.',
    showHostOff: 'Fremde sehen ihn nur, wenn du im Chat schreibst.',
    editNote:
      'Dieses Event ist öffentlich. Eine neue Zeit oder ein Ort aus der Liste gilt sofort. Neue Texte, eine eigene Adresse oder ein neues Bild prüft erst die Redaktion.',
    leaves:
      'Nach dem Speichern fehlt es unter Entdecken, bis es geprüft ist. Wer geantwortet hat, behält es.',
    againTitle: 'Wird erneut geprüft',
    again:
      'Es fehlt unter Entdecken, bis deine Änderungen geprüft sind. Wer geantwortet hat, behält es.',
    reason: 'Die Redaktion schreibt: „{{reason}}“',
    removed: 'Du wurdest von der Gästeliste genommen.',
    hostSees: 'Wer einlädt, sieht alle, die antworten.',
  },
  review: {
    named: 'Wird mit Namen gezeigt',
    unnamed: 'Bleibt für Fremde anonym',
    edited: 'Nach der Freigabe geändert',
    why: 'Warum nicht?',
    whyHint: 'Das Mitglied liest das, kann das Event ändern und neu anfragen.',
    whyExample: 'Bitte nimm die Telefonnummer heraus.',
    suspensionNote: 'Hinweis an die Person',
    suspensionHint:
      'Sie bekommt eine E-Mail mit dem gemeldeten Verstoß, diesem Hinweis und einer Kontaktadresse.',
  },
  met: {
    title: 'Kürzlich getroffen',
    add: '{{name}} eine Freundschaftsanfrage senden',
    pass: '{{name}} nicht vorschlagen',
  },
  team: {
    whole: 'Für die ganze Gruppe',
    wholeOn: 'Alle Mitglieder sind eingeladen, auch spätere.',
    wholeOff: 'Eingeladen ist nur, wen du auswählst.',
    plans: 'Pläne',
    share: 'Per Link einladen',
    shareHint: 'Ihr müsst nicht befreundet sein',
    message: 'Komm bei Debei in die Gruppe „{{name}}“.',
    reset: 'Link zurücksetzen',
    resetTitle: 'Link der Gruppe zurücksetzen?',
    resetText: 'Der bisherige Link gilt nicht mehr. Wer schon beigetreten ist, bleibt.',
    resetDone: 'Link zurückgesetzt. Teile erneut für einen neuen.',
    invitations: 'Gruppeneinladungen',
    from: 'Von {{name}}',
    fromGuests: 'Gruppe aus den Gästen machen',
    fromGuestsText:
      'Alle, die zugesagt haben oder vielleicht kommen, bekommen eine Einladung in deinem Namen und entscheiden selbst.',
    fromGuestsSeries: 'Diese Reihe wird ein Plan für die ganze Gruppe.',
    invited: 'Gruppe erstellt. Deine Gäste sind eingeladen.',
    link: GROUP_LINK_TEXTS.de,
  },
  block: {
    youLeave: 'Du verlässt: {{names}}',
    theyLeave:
      'Hier wird die Person entfernt, und Links, über die sie kam, gelten nicht mehr: {{names}}',
    warning: 'Blockiert und auch zu Gast: {{names}}',
    warningText:
      'Wen du blockiert hast, erfährt nichts von dir und sieht weder deinen Namen noch deine Nachrichten.',
  },
  linkEnded:
    '{{name}} wurde entfernt. Der Link, über den die Person kam, gilt nicht mehr. Teile erneut für einen neuen.',
  declined: 'Anfrage abgelehnt',
};
