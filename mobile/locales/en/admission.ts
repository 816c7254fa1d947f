export const admission = {
  name: 'Admission',
  free: 'Free entry',
  soldOut: 'Sold out',
  full: 'Full',
  price: 'Price',
  priceExample: '€18, reduced €12',
  tickets: 'Tickets',
  ticketsAt: 'Tickets at {{host}}',
  ticketLink: 'Ticket shop',
  doors: 'Doors',
  doorsAt: 'Doors at {{time}}',
  doorsTooEarly: 'Doors open before the start, by {{hours}} hours at most',
};
