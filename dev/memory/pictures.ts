import type { Picture } from '@debei/core/schemas/picture';
import type { pictureStores } from '@debei/server/features/pictures/stores';
import type { MemoryDb } from './memory-db';

export function memoryPictureStores(db: MemoryDb): ReturnType<typeof pictureStores> {
  const pictures = db.table('pictures').references('uploaderId', db.table('users'), 'set null');

  function usesOf(id: string) {
    const hasIt = ({ picture }: { picture: Picture | null }): boolean => picture?.id === id;
    return {
      events: db.table('events').find(hasIt),
      places: db.table('places').find(hasIt),
      reports: db.table('reports').find({ state: 'open' }).filter(hasIt),
    };
  }

  return {
    pictures: {
      add: async (row) => void pictures.insertUnique(row, ['id']),
      async image(id, size) {
        const [picture] = pictures.find({ id });
        const { events, places, reports } = usesOf(id);
        const hidden = events.filter(({ visibility }) => visibility !== 'public');
        return (
          picture && {
            image: picture[size],
            isPublic: places.length > 0 || hidden.length < events.length,
            eventIds: hidden.map((event) => event.id),
            isReported: reports.length > 0,
            draftOf: picture.isDraft ? picture.uploaderId : null,
          }
        );
      },
      take: async (id, uploaderId) =>
        pictures
          .update({ id, uploaderId }, { isDraft: false })
          .map(({ width, height, placeholder }) => ({ id, width, height, placeholder }))[0],
      removeUnused: async (draftsFrom, uploaderId) =>
        void pictures.remove(
          (picture) =>
            (!uploaderId || picture.uploaderId === uploaderId) &&
            (!picture.isDraft || picture.createdAt <= draftsFrom) &&
            Object.values(usesOf(picture.id)).flat().length === 0,
        ),
    },
  };
}
