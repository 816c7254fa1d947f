import { LIMITS } from '@debei/core/limits';
import { optionalText, webLink } from '@debei/core/schemas/fields';
import { picture } from '@debei/core/schemas/picture';
import * as z from 'zod';

const BARE_HOST = /^\s*(?=[\p{L}\d-]+(\.[\p{L}\d-]+)+([/?#]|\s*$))/u;

/** People type an address as it stands on a poster. */
export const typedLink = z
  .string()
  .nullable()
  .overwrite((link) => link && link.replace(BARE_HOST, 'https://'))
  .pipe(webLink);

export const draftPicture = picture
  .extend({ credit: optionalText(LIMITS.pictureCredit) })
  .nullable();
