import { features } from '@debei/server/features';
import { describe, expect, it, onTestFinished } from 'vitest';
import { describeApi } from '../support/use-server';
import { whoIsTold } from './visibility/notices';
import { WITH_LINK, WITHOUT_LINK, type Probes } from './visibility/probes';
import { AUDIENCES, ROLES, setScene, type Kind, type Role } from './visibility/scene';
import { SIGNED_OUT, visit } from './visibility/signed-out';

/** These neither take nor give a member's event, other than the one that the caller creates. */
const REVEALING_NOTHING = `
  OPTIONS *, GET /api/openapi.json, GET /api/health, GET /api/legal
  POST /api/auth/magic-link, POST /api/auth/check-code, POST /api/auth/logout
  GET /api/me, PATCH /api/me, DELETE /api/me, PUT /api/me/password, PUT /api/me/push-token
  POST /api/activity/read, GET /api/me/reach, GET /api/me/push-key, PUT /api/me/push-subscription
  POST /api/me/calendar-feed, DELETE /api/me/calendar-feed
  PUT /api/me/avatar, DELETE /api/me/avatar, GET /api/avatars/:id, POST /api/pictures
  GET /api/availability, PUT /api/availability, PATCH /api/availability, DELETE /api/availability
  GET /api/friends, DELETE /api/friends/:id, GET /api/friends/code, GET /api/people/:username
  GET /api/friends/requests, POST /api/friends/requests, DELETE /api/friends/requests/:id
  POST /api/friends/requests/:id/accept, POST /api/friends/requests/:id/decline
  DELETE /api/friends/requests/:id/decline, DELETE /api/friends/met/:id
  POST /api/groups/:id/link, DELETE /api/groups/:id/link, GET /g/:token
  GET /api/group-links/:token, POST /api/group-links/:token/accept, GET /api/groups/invitations
  POST /api/groups/:id/invitation/accept, DELETE /api/groups/:id/invitation
  GET /api/blocks, PUT /api/blocks/:id, DELETE /api/blocks/:id
  GET /api/groups, POST /api/groups, GET /api/groups/:id, PATCH /api/groups/:id
  DELETE /api/groups/:id, POST /api/groups/:id/members, DELETE /api/groups/:id/members/:userId
  POST /api/events, GET /api/weather/preview, GET /api/weather/week
  GET /api/places, GET /api/places/pins, POST /api/places
  PATCH /api/places/:id, DELETE /api/places/:id
  POST /api/imports, GET /api/imports/sources, GET /api/imports/:id, POST /api/imports/:id/confirm
  POST /api/imports/fetched, PATCH /api/imports/:id, GET /api/sources, GET /api/sources/:id, PATCH /api/sources/:id
  DELETE /api/sources/:id, POST /api/sources/:id/refresh, POST /api/sources/:id/decision
  GET /api/me/programme-offers, POST /api/me/programme-offers, POST /api/me/programme-offers/file
  GET /api/curation/tasks, POST /api/curation/offers/:id/decline, PUT /api/curation/venue-names
  POST /api/curation/events/bulk, DELETE /api/curation/doubles/:id
  POST /api/curation/listings/:id/part, POST /api/curation/conflicts/:id/decision
  GET /api/curation/waiting, GET /api/curation/suspensions, DELETE /api/curation/suspensions/:id
`;

describeApi('who learns of an event', (server) => {
  async function tryAll(probes: Probes, kind: Kind) {
    const scene = await setScene(server, kind);
    onTestFinished(scene.strike);
    const last: Role[] = kind === 'public' ? ['host', 'curator'] : ['curator', 'host'];
    for (const [name, [rule, attempt]] of Object.entries(probes)) {
      const tryAs = (roles: Role[]) =>
        Promise.all(roles.map(async (role) => [role, await attempt(scene, role, name)]));
      // Those who may change the event go last, so that the others find it unchanged.
      const outcomes = await tryAs(ROLES.filter((role) => !last.includes(role)));
      for (const role of last) outcomes.push(...(await tryAs([role])));
      expect
        .soft(Object.fromEntries(outcomes), name)
        .toEqual(Object.fromEntries(ROLES.map((role) => [role, rule(role, kind)])));
    }
  }

  const servedRoutes = () =>
    server.routes.flatMap(({ method, url }) =>
      [method].flat().flatMap((verb) => (verb === 'HEAD' ? [] : `${verb} ${url}`)),
    );

  describe.each(Object.keys(AUDIENCES) as Kind[])('%s', (kind) => {
    it('without its link', () => tryAll(WITHOUT_LINK, kind));
    it('with its link', () => tryAll(WITH_LINK, kind));
    it('signed out, by every route and page', async () => {
      const scene = await setScene(server, kind);
      onTestFinished(scene.strike);
      for (const route of servedRoutes().filter((name) => name !== 'OPTIONS *'))
        expect.soft(await visit(scene, route), route).toBe(SIGNED_OUT[route]?.(kind) ?? 401);
    });
  });

  it.each([
    ['friends', 'push'],
    ['wholeGroup', 'mail'],
    ['meetup', 'push'],
    ['meetup', 'mail'],
  ] as const)('%s: by %s, in the news and afterwards', async (kind, way) => {
    const scene = await setScene(server, kind);
    onTestFinished(scene.strike);
    const audience = ROLES.filter((role) => AUDIENCES[kind].includes(role));
    const guests = audience.filter((role) => role !== 'host');
    expect(await whoIsTold(scene, way)).toEqual({ sent: audience, news: guests, met: audience });
  });

  it('knows every route and socket event', () => {
    const served = servedRoutes();
    for (const { socket } of Object.values(features))
      socket?.(server.ctx)({ on: (name) => served.push(name) });
    const known = [
      'GET /api/friends/met',
      'GET /api/activity',
      'GET /api/activity/unseen',
      ...Object.keys({ ...WITHOUT_LINK, ...WITH_LINK }),
      // Pages read no session, so the signed-out role is all that they have.
      ...Object.keys(SIGNED_OUT).filter((route) => !route.includes(' /api/')),
      ...REVEALING_NOTHING.trim().split(/\s*[,\n]\s*/),
    ];
    expect(served.filter((name) => !known.includes(name))).toEqual([]);
  });
});
