/** Every stated limit, for forms and the server alike. Lengths count code points. */
export const LIMITS = {
  displayName: 40,
  title: 80,
  description: 2000,
  address: 200,
  organiser: 120,
  link: 500,
  price: 80,
  pictureCredit: 120,
  doorsMinutes: 720,
  placeName: 120,
  placeNote: 300,
  groupName: 40,
  availabilityNote: 80,
  message: 2000,
  reportNote: 500,
  search: 100,
  jsonBytes: 64 * 1024,
  avatarBytes: 10 * 1024 * 1024,
  avatarPixels: 50_000_000,
  importBytes: 10 * 1024 * 1024,
  importEvents: 20_000,
  page: 100,
  /** Friends, requests and blocks. */
  peoplePage: 500,
  groupPage: 30,
  guestPage: 100,
  recommendedRow: 10,
  calendarDays: 100,
  invitees: 500,
  /** From one member to another: in all, and to the same event. */
  invitationsAnHour: 30,
  invitationRepeats: 3,
  dateOptions: 8,
  capacity: 9999,
  companions: 5,
  groupMembers: 200,
} as const;

/** How often something may happen within so many seconds. */
export const RATES = {
  anonymousRequests: { points: 2000, seconds: 60 },
  messages: { points: 60, seconds: 10 },
  reports: { points: 10, seconds: 3600 },
  pictures: { points: 30, seconds: 3600 },
  friendRequests: { points: 30, seconds: 3600 },
  writes: { points: 300, seconds: 60 },
} as const;
