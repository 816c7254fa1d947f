/** `row` is square and `tile` wide, both WebP. `screen` is a JPEG of the whole picture. */
export const PICTURE_SIZES = ['row', 'tile', 'screen'] as const;
export type PictureSizeName = (typeof PICTURE_SIZES)[number];

/** The path on the server. A picture that is not public needs a session, or the token of a link. */
export const picturePath = ({ id }: { id: string }, size: PictureSizeName, link?: string): string =>
  `/api/pictures/${id}/${size}${link ? `?link=${link}` : ''}`;
