import { act, fireEvent, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { AppState, Linking } from 'react-native';
import { camera } from '@/services/camera';
import { aFriend, circleRoutes, renderCircle } from './circle';

const answer = (status, canAskAgain = true) => ({
  status,
  granted: status === 'granted',
  canAskAgain,
});
const routes = { ...circleRoutes(), 'GET /people/jonas': aFriend('Jonas') };

function openScanner(before, afterAsking = before) {
  jest.spyOn(Camera, 'getCameraPermissionsAsync').mockResolvedValue(before);
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockClear().mockResolvedValue(afterAsking);
  return renderCircle('/friends/code?side=scan', { routes, services: { camera } });
}

/** What the phone's camera view reports. */
async function report(event, nativeEvent) {
  const { props } = await screen.findByTestId('viewfinder');
  await act(async () => props[event]({ nativeEvent }));
}

it('asks for the camera on a tap, names a foreign code, and opens a friend’s', async () => {
  const app = await openScanner(answer('undetermined'), answer('granted'));
  const allow = await screen.findByRole('button', { name: 'Continue' });
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  fireEvent.press(allow);

  await report('onBarcodeScanned', { type: 'qr', data: 'https://other.example/u/jonas' });
  expect(screen.getByText('That’s not a Debei friend code')).toBeOnTheScreen();
  await report('onBarcodeScanned', { type: 'qr', data: 'https://debei.example/u/jonas' });
  expect(await screen.findByRole('button', { name: 'Add friend' })).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(CameraView)).toBeNull();
  expect(app.server.requestsTo('POST /friends/requests')).toEqual([]);
});

it('leads to the settings after a refusal, and starts on coming back', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const listen = jest.spyOn(AppState, 'addEventListener').mockClear();
  await openScanner(answer('denied', false));
  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
  expect(openSettings).toHaveBeenCalled();

  Camera.getCameraPermissionsAsync.mockResolvedValue(answer('granted'));
  await act(async () => listen.mock.calls.forEach(([, listener]) => listener('active')));
  expect(await screen.findByTestId('viewfinder')).toBeOnTheScreen();
});

it('says when the camera does not start, and tries again', async () => {
  await openScanner(answer('granted'));
  await report('onMountError', { message: 'In use' });
  expect(screen.getByText('The camera didn’t start')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(await screen.findByTestId('viewfinder')).toBeOnTheScreen();
});

it('shows and shares the link that the server gave', async () => {
  const { services } = await renderCircle('/friends/code', { routes });
  const url = 'https://debei.example/u/mara';
  fireEvent.press(await screen.findByRole('button', { name: 'Share my link' }));
  expect(screen.UNSAFE_getByProps({ value: url })).toBeTruthy();
  expect(services.sharing.shareLink).toHaveBeenCalledWith(expect.objectContaining({ url }));
});
