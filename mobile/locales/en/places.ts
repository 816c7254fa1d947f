export const places = {
  search: 'Search by name, street or town',
  partner: 'Partner',
  website: 'Website',
  byName: 'A to Z',
  events_one: '{{number}}\u00A0event',
  events_other: '{{number}}\u00A0events',
  noMatch: { title: 'No places match these filters' },
  nothing: {
    title: 'No places are listed yet',
    text: 'You can still plan something at any address.',
  },
  coming: 'Coming up here',
  noEvents: 'Nothing is planned here yet. Pick a time and bring your friends.',
  plan: 'Plan something here',
  gone: { title: 'This place is no longer listed', action: 'Browse places' },
};
