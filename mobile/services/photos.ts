import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { localBlob } from './localBlob';

const SHORT_EDGE = 768;

/** Shrunk here, since the server reads no HEIC and a camera's photo is slow to upload. */
export async function pickPhoto(): Promise<Blob | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    aspect: [1, 1],
  });
  const photo = assets?.[0];
  if (!photo) return null;

  const editor = ImageManipulator.manipulate(photo.uri);
  if (Math.min(photo.width, photo.height) > SHORT_EDGE) {
    editor.resize(photo.width < photo.height ? { width: SHORT_EDGE } : { height: SHORT_EDGE });
  }
  const image = await editor.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  return localBlob(uri);
}
