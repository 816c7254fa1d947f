import type { Picture } from '@debei/core/schemas/picture';
import type { pictureStores } from '@debei/server/features/events/picture-stores';
import type { MemoryDb } from './memory-db';

export function memoryPictureStores(db: MemoryDb): ReturnType<typeof pictureStores> {
  const pictures = db.table('pictures').references('uploaderId', db.table('users'), 'set null');

  function usesOf(id: string) {
    const hasIt = ({ picture }: { picture: Picture | null }): boolean => picture?.id === id;
    const events = db.table('events').find(hasIt);
    const isPublic =
      db.table('places').find(hasIt).length > 0 ||
      events.some(({ visibility, paused }) => visibility === 'public' && !paused);
    return {
      events,
      isPublic,
      isReported: db.table('reports').find({ state: 'open' }).some(hasIt),
    };
  }

  return {
    pictures: {
      add: async (row) => void pictures.insertUnique(row, ['id']),
      async image(id, size) {
        const [picture] = pictures.find({ id });
        const { events, ...flags } = usesOf(id);
        const hidden = events.filter(({ visibility, paused }) => visibility !== 'public' || paused);
        return (
          picture && {
            image: picture[size],
            ...flags,
            eventIds: hidden.map((event) => event.id),

            draftOf: picture.isDraft ? picture.uploaderId : null,
          }
        );
      },
      async take(id, actor) {
        const { events, isPublic } = usesOf(id);
        const editsIt =
          (isPublic && actor.role === 'curator') ||
          events.some(({ hostId }) => hostId === actor.id);
        return pictures
          .update({ id, uploaderId: editsIt ? undefined : actor.id }, { isDraft: false })
          .map(({ width, height, placeholder }) => ({ id, width, height, placeholder }))[0];
      },
      removeUnused: async (draftsFrom, uploaderId) =>
        void pictures.remove(
          (picture) =>
            (!uploaderId || picture.uploaderId === uploaderId) &&
            (!picture.isDraft || picture.createdAt <= draftsFrom) &&
            !Object.values(usesOf(picture.id)).flat().some(Boolean),
        ),
    },
  };
}
