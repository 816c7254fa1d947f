import { Linking, Platform } from 'react-native';
import { toPermission } from './permission';
import { prepareQrDecoder } from './qrDecoder';
import type { CameraService } from './types';

const load = () => import('expo-camera');

export const camera: CameraService = {
  // Older browsers cannot say without asking.
  permission: async () =>
    (await load()).Camera.getCameraPermissionsAsync().then(toPermission, () => 'undetermined'),
  request: async () => (await load()).Camera.requestCameraPermissionsAsync().then(toPermission),
  async viewfinder() {
    const [{ CameraView }] = await Promise.all([load(), prepareQrDecoder()]);
    return CameraView;
  },
  openSettings: Platform.OS === 'web' ? undefined : () => Linking.openSettings(),
};
