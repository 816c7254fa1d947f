export const tabs = {
  discover: 'Discover',
  places: 'Places',
  calendar: 'Calendar',
  friends: 'Friends',
  profile: 'Profile',
};
