import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { pickPhoto } from '@/services/photos';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-file-system', () => ({ File: jest.fn((uri) => ({ uri })) }));

test.each([
  ['avatar', 'heic', 3024, 4032, 'jpeg', [[{ width: 768 }]]],
  ['avatar', 'jpeg', 4032, 3024, 'jpeg', [[{ width: 1024 }]]],
  ['avatar', 'png', 500, 500, 'png', []],
  ['picture', 'heic', 3024, 4032, 'jpeg', [[{ width: 1080 }]]],
  ['picture', 'webp', 2880, 100, 'png', [[{ width: 1440 }]]],
])(
  '%s: a %s of %i by %i becomes a small %s',
  async (purpose, type, width, height, saved, resizes) => {
    const resize = jest.fn();
    const saveAsync = async ({ format }) => ({ uri: `file:///small.${format}` });
    launchImageLibraryAsync.mockResolvedValue({
      assets: [{ uri: 'file:///photo', mimeType: `image/${type}`, width, height }],
    });
    ImageManipulator.manipulate.mockReturnValue({
      resize,
      renderAsync: async () => ({ saveAsync }),
    });

    expect(await pickPhoto(purpose)).toMatchObject({ file: { uri: `file:///small.${saved}` } });
    expect(resize.mock.calls).toEqual(resizes);
  },
);

test('closing the picker gives no photo', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickPhoto('avatar')).toBeNull();
});
