import { eventCard } from '@debei/core/schemas/event';
import { idParams as params, pageOf } from '@debei/core/schemas/fields';
import {
  newPlace,
  placeChanges,
  placeFilters,
  placePage,
  placePins,
  placesQuery,
} from '@debei/core/schemas/place';
import { placeDetail, placeEventsQuery } from '@debei/core/schemas/place-detail';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { getPlace, listEventsAt, listPlacePins, listPlaces } from './browse';
import { createPlace, deletePlace, editPlace } from './curate';

const config = { access: 'curator' } as const;
const response = { 200: placeDetail };

export function placeRoutes(api: Api, ctx: Context): void {
  api.get(
    '/places',
    {
      config: { access: 'catalogue' },
      schema: {
        summary: 'Places, nearest first or by name',
        querystring: placesQuery,
        response: { 200: placePage },
      },
    },
    async ({ viewer, query }) => listPlaces(ctx, viewer, query),
  );

  api.get(
    '/places/pins',
    {
      config: { access: 'catalogue' },
      schema: {
        summary: 'All matching places, for the map',
        querystring: placeFilters,
        response: { 200: placePins },
      },
    },
    async ({ viewer, query }) => listPlacePins(ctx, viewer, query),
  );

  api.get(
    '/places/:id',
    {
      config: { access: 'catalogue' },
      schema: {
        summary: 'A place with its first coming events',
        params,
        querystring: placeEventsQuery.pick({ ongoing: true }),
        response,
      },
    },
    ({ viewer, params: { id }, query }) => getPlace(ctx, viewer, id, query.ongoing),
  );

  api.get(
    '/places/:id/events',
    {
      config: { access: 'catalogue' },
      schema: {
        summary: 'The coming events at a place that one may see',
        params,
        querystring: placeEventsQuery,
        response: { 200: pageOf(eventCard) },
      },
    },
    ({ viewer, params: { id }, query }) => listEventsAt(ctx, viewer, id, query),
  );

  api.post(
    '/places',
    { config, schema: { summary: 'Add a place', body: newPlace, response: { 201: placeDetail } } },
    async ({ viewer, body }, reply) =>
      reply.code(201).send(await getPlace(ctx, viewer, await createPlace(ctx, viewer, body))),
  );

  api.patch(
    '/places/:id',
    {
      config,
      schema: {
        summary: 'Edit a place; its events move with it',
        params,
        body: placeChanges,
        response,
      },
    },
    async ({ viewer, params: { id }, body }) => {
      await editPlace(ctx, viewer, id, body);
      return getPlace(ctx, viewer, id);
    },
  );

  api.delete(
    '/places/:id',
    { config, schema: { summary: 'Delete a place; its events keep address and position', params } },
    async ({ viewer, params: { id } }, reply) => {
      await deletePlace(ctx, viewer, id);
      return reply.code(204).send();
    },
  );
}
