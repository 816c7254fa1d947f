import { picturePath, type PictureSizeName } from '@debei/core/pictures';
import type { Picture } from '@debei/core/schemas/picture';
import { useReducer } from 'react';
import { Photo } from '@/components/ui/Photo';
import { useOnline } from '@/hooks/useOnline';
import { serverOrigin } from '@/services/serverOrigin';
import { useAppSelector } from '@/store/hooks';
import { selectToken } from '@/store/session';

/** What opens a picture that is not public: the token of the event's link, or else the session. */
export interface PictureAccess {
  isPublic?: boolean;
  link?: string;
}

interface Props extends PictureAccess {
  picture: Picture;
  size: PictureSizeName;
}

/** Fills its parent. The blur stays until the image has loaded. */
export function PictureImage({ picture, size, isPublic, link }: Props) {
  const token = useAppSelector(selectToken);
  const online = useOnline();
  const [hasFailed, fail] = useReducer(() => true, false);
  return (
    <Photo
      // One that failed is loaded anew when the connection returns.
      key={String(hasFailed && online)}
      uri={serverOrigin + picturePath(picture, size, link)}
      token={isPublic || link ? null : token}
      placeholder={picture.placeholder}
      onError={fail}
    />
  );
}
