export const aUser = (overrides = {}) => ({
  id: '00000000-0000-4000-8000-000000000001',
  username: 'mara',
  displayName: 'Mara',
  avatarUrl: null,
  email: 'mara@example.org',
  hasPassword: false,
  interests: [],
  personalise: false,
  locationMode: 'off',
  homeTown: null,
  homeLat: null,
  homeLng: null,
  locale: 'en',
  role: 'member',
  notifications: {
    chat: true,
    invitations: true,
    friendRequests: true,
    changes: true,
    reminders: true,
  },
  setupDone: true,
  createdAt: '2027-01-01T12:00:00.000Z',
  ...overrides,
});

export const tokenOf = (user) => user && `token-of-${user.username}`;
