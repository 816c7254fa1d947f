import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { localBlob } from './localBlob';
import type { PhotoPurpose, PickedPhoto } from './types';

const AVATAR_SHORT_EDGE = 768;
const PICTURE_LONG_EDGE = 1440;

/** As a JPEG their see-through parts would turn black. The server lays them on white. */
const MAY_BE_TRANSPARENT = /png|webp|gif|avif|svg/;

/** Shrunk here, since the server reads no HEIC and a camera's photo is slow to upload. */
export async function pickPhoto(purpose: PhotoPurpose): Promise<PickedPhoto | null> {
  const isAvatar = purpose === 'avatar';
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: isAvatar,
    aspect: [1, 1],
  });
  const photo = assets?.[0];
  if (!photo) return null;

  const { width, height, mimeType = '' } = photo;
  const scale = isAvatar
    ? AVATAR_SHORT_EDGE / Math.min(width, height)
    : PICTURE_LONG_EDGE / Math.max(width, height);
  const editor = ImageManipulator.manipulate(photo.uri);
  if (scale < 1) editor.resize({ width: Math.round(width * scale) });
  const image = await editor.renderAsync();
  const format = MAY_BE_TRANSPARENT.test(mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
  const { uri } = await image.saveAsync({ format, compress: 0.85 });
  return { uri, file: await localBlob(uri) };
}
