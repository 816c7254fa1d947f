import type { PictureSizeName } from '@debei/core/pictures';
import type { Picture } from '@debei/core/schemas/picture';
import type { Instant } from '@debei/core/time';

export interface PictureRow extends Omit<Picture, 'credit'>, Record<PictureSizeName, Buffer> {
  /** Null for a source's picture. */
  uploaderId: string | null;
  /** No form was saved with it yet. */
  isDraft: boolean;
  createdAt: Instant;
}

declare module '../../platform/db/database' {
  interface Database {
    pictures: PictureRow;
  }
}
