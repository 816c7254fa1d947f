import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { pickPhoto } from '@/services/photos';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => ({ File: jest.fn((uri) => ({ uri })) }));

test.each([
  [3024, 4032, [[{ width: 768 }]]],
  [4032, 3024, [[{ height: 768 }]]],
  [500, 500, []],
])('a HEIC photo of %i by %i becomes a small JPEG file', async (width, height, resizes) => {
  const resize = jest.fn();
  const saveAsync = async ({ format }) => ({ uri: `file:///small.${format}` });
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///photo.heic', width, height }],
  });
  ImageManipulator.manipulate.mockReturnValue({ resize, renderAsync: async () => ({ saveAsync }) });

  expect(await pickPhoto()).toEqual({ uri: 'file:///small.jpeg' });
  expect(resize.mock.calls).toEqual(resizes);
});

test('closing the picker gives no photo', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickPhoto()).toBeNull();
});
