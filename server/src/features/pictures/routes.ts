import { RATES } from '@debei/core/limits';
import { PICTURE_SIZES } from '@debei/core/pictures';
import { clientId, idParams } from '@debei/core/schemas/fields';
import { inviteToken } from '@debei/core/schemas/invite';
import { picture } from '@debei/core/schemas/picture';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { acceptPictures, readPicture } from '../../platform/pictures/upload';
import { spend } from '../../platform/rate-limit';
import { idFor } from '../../platform/tokens';
import { showPicture } from './show';
import { SIZES, storePicture } from './store-picture';
import * as z from 'zod';

export async function pictureRoutes(api: Api, ctx: Context): Promise<void> {
  await acceptPictures(api);
  const uploads = ctx.limiters('pictures', RATES.pictures);

  api.post(
    '/pictures',
    {
      schema: {
        summary: 'Upload a JPEG, PNG or WebP as the part "file", to give it to an event or a place',
        consumes: ['multipart/form-data'],
        querystring: z.object({ clientId: clientId.optional() }),
        response: { 201: picture },
      },
    },
    async (request, reply) => {
      const { viewer: uploader, query } = request;
      const upload = await readPicture(request);
      if (uploader.role !== 'curator') await spend(uploads, uploader.id, 'too_many_pictures');
      const id = idFor('picture', uploader.id, query.clientId);
      return reply.code(201).send(await storePicture(ctx, upload, { id, uploader }));
    },
  );

  api.get(
    '/pictures/:id/:size',
    {
      // An image tag sends no session, so members' lists would use up the visitors' requests.
      config: { access: 'catalogue', metered: false },
      schema: {
        summary: "An event's or place's picture, for those who see it or hold its link",
        params: idParams.extend({ size: z.enum(PICTURE_SIZES) }),
        querystring: z.object({ link: inviteToken.optional() }),
      },
    },
    async ({ viewer, params, query }, reply) => {
      const { image, isPublic } = await showPicture(ctx, viewer, { ...params, ...query });
      // No shared cache keeps one, so a removal holds at once. A browser keeps it for this session only.
      if (!isPublic) reply.header('vary', 'origin, authorization');
      return reply
        .type(`image/${SIZES[params.size].format}`)
        .header('cache-control', 'private, max-age=604800, immutable')
        .send(image);
    },
  );
}
