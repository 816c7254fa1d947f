import type { PictureSizeName } from '@debei/core/pictures';
import type { Picture } from '@debei/core/schemas/picture';
import type { Instant } from '@debei/core/time';
import { sql } from 'kysely';
import type { Actor } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import { prepared } from '../../platform/db/prepared';
import type { PictureRow } from './picture-tables';

/** An image, with what decides who may see it. */
export interface ShownImage {
  image: Buffer;
  /** A place or a public event has it. */
  isPublic: boolean;
  /** The other events that have it. */
  eventIds: string[];
  /** An open report keeps it. */
  isReported: boolean;
  /** The uploader, until a form is saved with it. */
  draftOf: string | null;
}

const showing = (table: 'events' | 'places' | 'reports') =>
  sql`from ${sql.table(table)} where picture is not null and picture->>'id' = pictures.id::text`;

const isListed = sql`(visibility = 'public' and not paused)`;
const isPublic = sql`(exists(select ${showing('events')} and ${isListed})
  or exists(select ${showing('places')}))`;
const isReported = sql`exists(select ${showing('reports')} and state = 'open')`;
const isUnused = sql<boolean>`not exists(select ${showing('events')})
  and not exists(select ${showing('places')}) and not ${isReported}`;

const image = prepared(
  (id: string, size: PictureSizeName) => sql<ShownImage>`
    select case ${size}::text when 'row' then "row" when 'tile' then tile else screen end as image,
      ${isPublic} as "isPublic",
      to_json(array(select id ${showing('events')} and not ${isListed})) as "eventIds",
      ${isReported} as "isReported", case when "isDraft" then "uploaderId" end as "draftOf"
    from pictures where id = ${id}`,
);

export const pictureStores = (db: Db) => ({
  pictures: {
    /** Unless its id is taken. */
    async add(picture: PictureRow): Promise<void> {
      await db
        .insertInto('pictures')
        .values(picture)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    },
    image: async (id: string, size: PictureSizeName): Promise<ShownImage | undefined> =>
      (await image(db, id, size))[0],
    /** Ends its time as a draft. It must be the actor's upload, or on something that is theirs to edit. */
    take: (id: string, actor: Actor): Promise<Omit<Picture, 'credit'> | undefined> =>
      db
        .updateTable('pictures')
        .set({ isDraft: false })
        .where('id', '=', id)
        .where(
          sql<boolean>`("uploaderId" = ${actor.id} or (${actor.role === 'curator'} and ${isPublic})
            or exists(select ${showing('events')} and "hostId" = ${actor.id}))`,
        )
        .returning(['id', 'width', 'height', 'placeholder'])
        .executeTakeFirst(),
    /** Spares the drafts that were made after `draftsFrom`. */
    async removeUnused(draftsFrom: Instant, uploaderId?: string): Promise<void> {
      const unused = db
        .deleteFrom('pictures')
        .where(sql<boolean>`(not "isDraft" or "createdAt" <= ${draftsFrom})`)
        .where(isUnused);
      await (uploaderId ? unused.where('uploaderId', '=', uploaderId) : unused).execute();
    },
  },
});

declare module '../../platform/context' {
  interface Stores extends ReturnType<typeof pictureStores> {}
}
