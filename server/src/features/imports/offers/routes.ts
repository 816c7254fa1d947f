import { LIMITS } from '@debei/core/limits';
import { offerRefusal } from '@debei/core/schemas/desk';
import { idParams as params, offsetQuery, pageOf } from '@debei/core/schemas/fields';
import { newFileOffer, newOffer, programmeOffer } from '@debei/core/schemas/sources';
import type { Context } from '../../../platform/context';
import type { Api } from '../../../platform/http/api';
import { readPage } from '../../../platform/http/paging';
import { fileIn, withFileBodies } from '../uploads';
import { declineOffer, offerProgramme } from './service';

const response = { 200: programmeOffer };

export async function offerRoutes(api: Api, ctx: Context): Promise<void> {
  api.get(
    '/me/programme-offers',
    {
      schema: {
        summary: 'The programmes that you offered, newest first, and where each stands',
        querystring: offsetQuery,
        response: { 200: pageOf(programmeOffer) },
      },
    },
    ({ viewer, query }) =>
      readPage(query, LIMITS.page, (window) =>
        ctx.stores.offers.list({ userId: viewer.id }, 'desc', window),
      ),
  );

  api.post(
    '/me/programme-offers',
    { schema: { summary: 'Offer the programme at an address', body: newOffer, response } },
    ({ viewer, body }) => offerProgramme(ctx, viewer, body),
  );

  await withFileBodies(api, (uploads) =>
    uploads.post(
      '/me/programme-offers/file',
      {
        bodyLimit: LIMITS.importBytes,
        schema: {
          summary: 'Offer the programme in the file that is the body',
          querystring: newFileOffer,
          response,
        },
      },
      ({ viewer, query, body }) => offerProgramme(ctx, viewer, query, fileIn(body)),
    ),
  );

  api.post(
    '/curation/offers/:id/decline',
    {
      config: { access: 'curator' },
      schema: {
        summary: 'Decline an offered programme; importing it accepts it',
        params,
        body: offerRefusal,
      },
    },
    async ({ viewer, params: { id }, body }, reply) => {
      await declineOffer(ctx, viewer, id, body.reason);
      return reply.code(204).send();
    },
  );
}
