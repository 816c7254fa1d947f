export const EVENT_ID = '00000000-0000-4000-8000-0000000000e1';

export const aPerson = (displayName) => ({
  id: `id-of-${displayName}`,
  username: displayName.toLowerCase(),
  displayName,
  avatarUrl: null,
});

/** A public concert on Saturday 5 June 2027, or weekly on several `days`, as Event detail gets it. */
export function anEventDetail({ days = ['2027-06-05'], ...overrides } = {}) {
  const { counts = { going: 0, maybe: 0, no: 0 }, myAnswer = null } = overrides;
  const dates = days.map((day) => ({
    occurrenceDate: day,
    startAt: `${day}T18:00:00.000Z`,
    endAt: `${day}T21:00:00.000Z`,
  }));
  const position = { town: 'Saarbrücken', lat: 49.235, lng: 6.997 };
  return {
    id: EVENT_ID,
    title: 'Jazz night',
    category: 'concert',
    description: null,
    startAt: dates[0].startAt,
    endAt: dates[0].endAt,
    allDay: false,
    recurrence: days.length > 1 ? 'weekly' : 'none',
    recurrenceUntil: null,
    skippedDates: [],
    occurrence: dates[0],
    occurrences: dates.map((date) => ({ ...date, counts, myAnswer })),
    status: 'active',
    visibility: 'public',
    review: null,
    reviewReason: null,
    wasPublic: false,
    showHost: false,
    wholeGroup: false,
    leadsToId: null,
    leadsToDate: null,
    recommended: false,
    ...position,
    placeId: 'werft',
    placeName: 'Alte Werft',
    place: { id: 'werft', name: 'Alte Werft', type: 'club', address: 'Uferweg 1', ...position },
    freeAddress: null,
    approximate: false,
    distanceKm: 1.2,
    organiser: null,
    link: null,
    hostId: null,
    host: null,
    groupId: null,
    group: null,
    counts,
    myAnswer,
    friendsGoing: [],
    friendsGoingCount: 0,
    attendees: [],
    unanswered: [],
    guestsCursor: null,
    invitedBy: null,
    canEdit: false,
    canTakePart: true,
    chatChannelId: '00000000-0000-4000-8000-0000000000c1',
    createdAt: '2027-05-01T12:00:00.000Z',
    ...overrides,
  };
}
