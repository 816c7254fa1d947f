import { expect, test } from 'vitest';
import { readImport } from '../read';

const read = (file) =>
  readImport({ file: Buffer.from(file), kind: 'events', now: '2027-01-01T00:00:00.000Z' });

/** A question mark means that the curator is told. */
async function verdictOn(file) {
  const [{ cancelled, remarks }] = (await read(file)).rows;
  return (cancelled ? 'off' : 'on') + (remarks.some(({ code }) => code === 'unclear') ? '?' : '');
}
const row = (title, description = '') =>
  `Titel;Datum;Beschreibung\n${title};7.1.27;"${description}"`;

test.each([
  ['ABGESAGT: Jazz', 'Jazz', true],
  ['+++ abgesagt +++ Jazz', 'Jazz', true],
  ['Jazz (fällt leider aus)', 'Jazz', true],
  ['Jazz – abgesagt wegen Krankheit', 'Jazz', true],
  ['Jazz - Fällt aus bis September', 'Jazz', true],
  ['ENTFÄLLT Jazz', 'Jazz', true],
  ['Jazz - verschoben auf den 12.3.', 'Jazz', true],
  ['Jazz abgesagt wegen Krankheit', 'Jazz', true],
  ['Jazz (wegen Krankheit abgesagt)', 'Jazz', true],
  ['Jazz, fällt leider aus!', 'Jazz', true],
  ['Jazz – muss leider entfallen.', 'Jazz', true],
  ['Jazz FÄLLT AUS', 'Jazz', true],
  ['❌ Abgesagt ❌ Jazz', 'Jazz', true],
  ['ABGESAGT-Jazz', 'Jazz', true],
  ['Jazz verschoben auf den 7. Februar', 'Jazz', true],
  ['Jazz (verschoben auf 7.1.2028)', 'Jazz', true],
  ['Jazz (verschoben in den Oktober)', 'Jazz', true],
  ['Jazz (verschoben vom 7.1. auf den 9.3.)', 'Jazz', true],
  ['Jazz (verschoben vom 5.12. auf den 7. Januar)', 'Jazz', false],
  ['Jazz (verschoben auf 20 Uhr)', 'Jazz', false],
  ['Jazz (verschoben in den Saal)', 'Jazz', false],
  ['Jazz nicht abgesagt', 'Jazz nicht abgesagt', false],
  ['Jazz - verschoben auf den 7.1.', 'Jazz', false],
  ['Jazz (verschoben vom 5.12.)', 'Jazz (verschoben vom 5.12.)', false],
  ['Jazz (entfällt bei Regen)', 'Jazz (entfällt bei Regen)', false],
  ['Weihnachten fällt aus', 'Weihnachten fällt aus', false],
  ['Komödie: Fällt aus allen Wolken', 'Komödie: Fällt aus allen Wolken', false],
])('reads the title “%s” as “%s”, off: %s', async (written, title, cancelled) => {
  expect((await read(`Titel;Datum\n${written};7.1.27`)).rows).toMatchObject([{ title, cancelled }]);
});

test.each([
  ['Die Krimilesung fällt wegen Krankheit leider aus. Karten bleiben gültig.', true],
  ['Wegen Krankheit muss das Konzert leider abgesagt werden.', true],
  ['Jazz fällt aus.', true],
  ['Der Strom fällt aus. Eine Komödie.', false],
  ['Das Konzert fällt bei Regen aus.', false],
])('reads the note “%s” beside a description as off: %s', async (note, cancelled) => {
  const file = `Titel;Datum;Beschreibung;Hinweis\nJazz;7.1.27;Ein Abend;${note}`;
  expect((await read(file)).rows).toMatchObject([{ cancelled }]);
});

test.each([
  ['VERLEGT: Jazz', '', 'off?'],
  ['VERLEGT Jazz', '', 'off?'],
  ['Jazz VERLEGT', '', 'off?'],
  ['Jazz (verlegt)', '', 'off?'],
  ['Jazz verlegt', '', 'on?'],
  ['Jazz fällt aus', '', 'on?'],
  ['Jazz – verlegt auf den 3.5.', '', 'off'],
  ['Jazz auf den 3.5. verlegt', '', 'off'],
  ['Jazz (auf unbestimmte Zeit verlegt)', '', 'off'],
  ['Jazz (verschoben auf 2028)', '', 'off'],
  ['Jazz – neuer Termin: 3.5.', '', 'off'],
  ['Jazz – neuer Termin: 7.1.', '', 'on'],
  ['ABGESAGT: 80er-Party', '', 'off'],
  ['Jazz – verlegt in die Garage', '', 'on'],
  ['VERLEGT in die Garage: Jazz', '', 'on'],
  ['Jazz in den Saal verschoben', '', 'on'],
  ['Jazz (verlegt auf die Sommerbühne)', '', 'on'],
  ['Jazz (verlegt in den Saal 2)', '', 'on'],
  ['Jazz (verlegt vom 3.5.)', '', 'on'],
  ['JAZZ - HOCHVERLEGT VOM KELLER', '', 'on'],
  ['Jazz (entfällt in den Ferien)', '', 'on'],
  ['Jazz (fällt in den Ferien aus)', '', 'on'],
  ['Jazz (fällt am 7.1. aus)', '', 'off'],
  ['Jazz (fällt am 14.1. aus)', '', 'on'],
  ['VERLEGT: Jazz', 'Das Konzert wurde in die Garage verlegt.', 'on'],
  ['VERLEGT: Jazz', 'Neuer Ort: Garage', 'on'],
  ['VERLEGT: Jazz', 'Das Konzert wurde vom 3.5. auf den 7.1. verlegt.', 'on'],
  ['VERLEGT: Jazz', 'Neuer Termin: 3.5.', 'off'],
  ['Jazz (Nachholtermin)', 'Das Konzert musste leider abgesagt werden.', 'on'],
  ['Jazz (Nachholtermin)', 'Das Konzert fällt aus.', 'on?'],
  ['Jazz (verschoben auf später)', '', 'off'],
  ['Anna Berg: Lieder', 'Neu. Das Konzert von Anna Berg fällt aus.', 'off'],
  ['Dorffest', 'Mit Musik. Das Konzert fällt aus.', 'on?'],
  ['Stadtführung', 'Zwei Stunden. Die Führung entfällt.', 'off'],
  ['Weihnachten fällt aus! Eine Komödie', 'Weihnachten fällt aus! Das sagt Josef.', 'on'],
])('“%s” with the description “%s” is %s', async (title, description, verdict) => {
  expect(await verdictOn(row(title, description))).toBe(verdict);
});

test.each([
  ['Die Veranstaltung fällt aus.', 'off'],
  ['Das Konzert muss leider abgesagt werden.', 'off'],
  ['Muss leider abgesagt werden!', 'off'],
  ['Leider müssen wir die Veranstaltung absagen.', 'off'],
  ['Aufgrund einer Erkrankung der Sängerin kann das Konzert nicht stattfinden.', 'off'],
  ['Da die Sängerin nicht reisen kann, entfällt die Vorstellung.', 'off'],
  ['Die Veranstaltung fällt aus organisatorischen Gründen aus.', 'off'],
  ['Die Veranstaltung fällt aus, Karten werden bei der Kasse erstattet.', 'off'],
  ['Die Veranstaltung am Donnerstag, 7. Januar 2027 fällt leider aus.', 'off'],
  ['Kommt alle! Die Veranstaltung fällt aus.', 'off'],
  ['\n+++ ABGESAGT +++', 'off'],
  ['\nUpdate 3.1.: Das Konzert ist abgesagt.', 'off'],
  ['Das Konzert wird auf den 3.5. verlegt.', 'off'],
  ['Das Konzert fällt aus. Ein Ersatztermin für 2027 wird gesucht.', 'off'],
  ['Die Veranstaltung fällt aus.'.normalize('NFD'), 'off'],
  ['Die Veranstaltung bei uns muss mangels Nachfrage abgesagt werden.', 'off'],
  ['Abgesagt wg. Krankheit', 'off'],
  ['Fällt aus bis September', 'off'],
  ['This event has been cancelled.', 'off'],
  ['Die Führung entfällt.', 'on?'],
  ['Die Vorband hat leider abgesagt.', 'on?'],
  ['Das Training fällt in den Ferien aus.', 'on?'],
  ['Bei Regen fällt die Veranstaltung aus.', 'on'],
  ['Bei Regen: Die Veranstaltung fällt aus.', 'on'],
  ['\nBei Regen:\nDie Veranstaltung fällt aus.', 'on'],
  ['Bei starkem Regen\nfällt die Veranstaltung aus.', 'on'],
  ['Die Veranstaltung fällt aus, wenn es regnet.', 'on'],
  ['Sollte es regnen, muss das Konzert abgesagt werden.', 'on'],
  ['Die Veranstaltung kann witterungsbedingt abgesagt werden.', 'on'],
  ['Fällt die Veranstaltung aus, gibt es das Geld zurück.', 'on'],
  ['Konzert abgesagt? Wir erstatten den Preis.', 'on'],
  ['Die Veranstaltung entfällt (bei Regen).', 'on'],
  ['Die Veranstaltung fällt nicht aus.', 'on'],
  ['Die Veranstaltung am 14.1. fällt aus.', 'on'],
  ['Das Konzert musste 2020 abgesagt werden.', 'on'],
  ['Das Konzert wurde abgesagt. Nachholtermin ist der 7.1.', 'on'],
  ['Das Konzert wird in die Garage verlegt.', 'on'],
  ['Verlegt vom 3.5.', 'on'],
  ['\nAnmeldung: entfällt', 'on'],
  ['\nAnmeldung\nentfällt', 'on'],
  ['Dann fällt der Strom aus.', 'on'],
  ['Die Handlung wurde ins Jahr 1920 verlegt.', 'on'],
])('“%s” at the end of a long description means %s', async (sentence, verdict) => {
  expect(await verdictOn(row('Jazz', 'Musik aus der Region. '.repeat(100) + sentence))).toBe(
    verdict,
  );
});

test.each([
  ['Der Kurs fällt aus.', 'off'],
  ['Der Kurs am 7.1. fällt aus.', 'on?'],
  ['Der Kurs am 14.1. fällt aus.', 'on?'],
])('“%s” in the description of a series means %s', async (text, verdict) => {
  const entry = `UID:a\nSUMMARY:Yoga\nDTSTART:20270107T190000\nRRULE:FREQ=WEEKLY\nDESCRIPTION:${text}`;
  expect(
    await verdictOn(`BEGIN:VCALENDAR\nBEGIN:VEVENT\n${entry}\nEND:VEVENT\nEND:VCALENDAR`),
  ).toBe(verdict);
});

test.each([
  ['30.1.27', 'Die Führung am 7.1. fällt aus.', 'on?'],
  ['30.1.27', 'Die Veranstaltung fällt aus.', 'off'],
  ['30.1.27', 'Die Veranstaltung wird auf den 3.5. verschoben.', 'off'],
  ['8.1.27 3:00', 'Die Veranstaltung am 7.1. fällt aus.', 'off'],
])('of an event that lasts until %s, “%s” means %s', async (end, text, verdict) => {
  const file = `Titel;Beginn;Ende;Beschreibung\nLichtkunst;7.1.27 18:00;${end};${text}`;
  expect(await verdictOn(file)).toBe(verdict);
});
