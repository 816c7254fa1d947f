export const profile = {
  interests: 'Interests',
  personalise: 'Personal recommendations',
  personaliseHint: 'By interests and distance',
  towns: {
    search: 'Search towns',
    list: 'Towns in Saarland',
    none: 'No town of that name',
    noneHint: 'For a village or district, pick the municipality that it belongs to.',
    showAll: 'Show all towns',
  },
};
