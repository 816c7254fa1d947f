/** The signed-out role: what each route and page gives to a request with no token. */
import { AUDIENCES, DAY, NEXT_WEEK, type Kind, type Scene } from './scene';

/** `shown` or `absent` for the scene's event, or the status of a refusal. */
type Outcome = 'shown' | 'absent' | number;
type Rule = (kind: Kind) => Outcome;

const ifPublic =
  (otherwise: Outcome, then: Outcome = 'shown'): Rule =>
  (kind) =>
    AUDIENCES[kind].includes('stranger') ? then : otherwise;
const always = (outcome: Outcome) => () => outcome;

/** Whatever is not listed here must answer 401. */
export const SIGNED_OUT: Record<string, Rule> = {
  'GET /api/openapi.json': always('absent'),
  'GET /api/health': always('absent'),
  'GET /api/legal': always('absent'),
  'GET /legal/terms': always(404),
  'GET /legal/privacy': always(404),
  'GET /legal/imprint': always(404),
  'GET /api/avatars/:id': always(404),
  'GET /api/calendar-feeds/:token/debei.ics': always(404),
  'GET /mail/:token/answer': always(404),
  'POST /mail/:token/answer': always(404),
  'GET /mail/:token/unsubscribe': always(404),
  'POST /mail/:token/unsubscribe': always(404),
  'POST /api/auth/magic-link': always(400),
  'POST /api/auth/check-code': always(400),
  'POST /api/auth/verify': always(400),
  'POST /api/auth/password': always(400),

  'GET /api/events': ifPublic('absent'),
  'GET /api/events/recommended': ifPublic('absent'),
  'GET /api/events/pins': ifPublic('absent'),
  'GET /api/events/:id': ifPublic(404),
  'GET /api/events/:id/calendar.ics': ifPublic(404),
  'GET /api/events/:id/weather': ifPublic(404, 'absent'),
  'GET /api/pictures/:id/:size': ifPublic(404, 'absent'),
  'GET /api/weather/chips': ifPublic('absent'),
  'GET /api/places': always('absent'),
  'GET /api/places/pins': always('absent'),
  'GET /api/places/:id': ifPublic('absent'),
  'GET /api/places/:id/events': ifPublic('absent'),

  'GET /events/:id': ifPublic('absent'),
  'GET /sitemap.xml': (kind) => (kind === 'public' ? 'shown' : 'absent'),
  'GET /robots.txt': always('absent'),

  'GET /api/group-links/:token': always(404),
  'GET /g/:token': always(404),
  'GET /api/invites/:token': always('shown'),
  'GET /i/:token': always('shown'),
};

export async function visit(scene: Scene, route: string): Promise<Outcome | 'names a person'> {
  const { server, event, place, people, token, secret } = scene;
  const [method, path] = route
    .replace('/places/:id', `/places/${place.id}`)
    .replace('/weather/chips', `$&?dates=:id:${DAY}`)
    .replace(':id/:size', `${event.picture.id}/row`)
    .replace(':token', token)
    .replace(':day', NEXT_WEEK)
    .replace(/:[a-z]+/gi, event.id)
    .split(' ');
  const reply = await fetch(server.url + path, { method });
  const text = await reply.text();
  const traces = ['"displayName":"', ...Object.values(people).map(({ id }) => id)];
  if (traces.some((trace) => text.includes(trace))) return 'names a person';
  if (!reply.ok) return reply.status;
  return text.includes(secret) || text.includes(event.id) ? 'shown' : 'absent';
}
