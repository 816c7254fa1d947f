import type { admission as english } from '../en/admission';

export const admission: typeof english = {
  name: 'Eintritt',
  free: 'Eintritt frei',
  soldOut: 'Ausverkauft',
  full: 'Voll',
  price: 'Preis',
  priceExample: '18 €, ermäßigt 12 €',
  tickets: 'Tickets',
  ticketsAt: 'Tickets bei {{host}}',
  ticketLink: 'Ticketshop',
  ticketLinkExample: 'Link zum Vorverkauf',
  doors: 'Einlass',
  doorsAt: 'Einlass ab {{time}}',
  doorsTooEarly: 'Der Einlass liegt vor dem Start, höchstens {{hours}} Stunden',
};
