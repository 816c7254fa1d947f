import { idParams as params } from '@debei/core/schemas/fields';
import { user } from '@debei/core/schemas/user';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { acceptPictures, readPicture } from '../../platform/pictures/upload';
import { Refusal } from '../../platform/refusal';
import { setAvatar } from './avatars';

export async function avatarRoutes(api: Api, ctx: Context): Promise<void> {
  await acceptPictures(api);

  api.put(
    '/me/avatar',
    {
      schema: {
        summary: 'Upload your picture as the part "file": a JPEG, PNG or WebP',
        consumes: ['multipart/form-data'],
        response: { 200: user },
      },
    },
    async (request) => setAvatar(ctx, request.viewer.id, await readPicture(request)),
  );

  api.delete(
    '/me/avatar',
    { schema: { summary: 'Remove your picture', response: { 200: user } } },
    ({ viewer }) => setAvatar(ctx, viewer.id, null),
  );

  // An image tag sends no session. The random id is known only to those who were shown the person.
  api.get(
    '/avatars/:id',
    { config: { access: 'anyone' }, schema: { summary: "Someone's picture", params } },
    async ({ params: { id } }, reply) => {
      const avatar = await ctx.stores.avatars.byId(id);
      if (!avatar) throw new Refusal('not_found');
      return reply
        .type('image/jpeg')
        .header('cache-control', 'private, max-age=604800, immutable')
        .send(avatar.image);
    },
  );
}
