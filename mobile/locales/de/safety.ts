import type { safety as english } from '../en/safety';

export const safety: typeof english = {
  report: { event: 'Event melden', message: 'Nachricht melden', person: 'Person melden' },
  shared: {
    event: 'Die Redaktion bekommt Text und Adresse des Events, aber weder Gäste noch Chat.',
    message: 'Die Redaktion bekommt diese eine Nachricht, aber nicht den übrigen Chat.',
    person: 'Die Redaktion bekommt Name und Bild. Schreib unten dazu, was passiert ist.',
  },
  anonymous: 'Die Meldung erscheint ohne deinen Namen.',
  why: 'Was stimmt nicht?',
  reason: {
    spam: 'Spam oder Betrug',
    harassment: 'Belästigung oder Hass',
    inappropriate: 'Anstößiger Inhalt',
    misleading: 'Falsch oder irreführend',
    danger: 'Drohung oder Gefahr',
    other: 'Etwas anderes',
  },
  emergency: 'Ist gerade jemand in Gefahr, ruf die Polizei unter 110.',
  note: 'Was sollten wir wissen?',
  send: 'Meldung senden',
  sent: 'Danke. Die Redaktion schaut es sich an.',
};
