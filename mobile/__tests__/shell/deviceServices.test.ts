import NetInfo from '@react-native-community/netinfo';
import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import { File } from 'expo-file-system';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { deviceServices } from '@/services/device';

jest.mock('expo-location');
jest.mock('expo-secure-store');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((folder, name) => ({
    uri: `${folder}/${name}`,
    create: jest.fn(),
    write: jest.fn(),
  })),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  addPushTokenListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const { calendarApp, connectivity, location, notifications, sharing, tokenStorage } =
  deviceServices;
const push = (data) => ({ request: { content: { data } } });

test('the token goes into secure storage and is deleted from it', async () => {
  await tokenStorage.save('secret');
  await tokenStorage.save(null);
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('debei.token', 'secret', expect.anything());
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('debei.token', expect.anything());
});

test('NetInfo knows only our server, and an unknown network is not called offline', () => {
  expect(NetInfo.configure.mock.calls[0][0].reachabilityUrl).toBe('http://localhost/api/health');
  const listener = jest.fn();
  connectivity.onChange(listener);
  const [report] = NetInfo.addEventListener.mock.lastCall;
  for (const isConnected of [null, false, true]) report({ isConnected });
  expect(listener.mock.calls.flat()).toEqual([true, false, true]);
});

test.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'denied'],
  ['denied', false, 'blocked'],
])('a permission that is %s (can ask again: %s) is %s', async (status, canAskAgain, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({
    status,
    canAskAgain,
    granted: status === 'granted',
  });
  expect(await location.permission()).toBe(expected);
});

test('a fresh fix gives a position, or null when it fails or takes too long', async () => {
  Location.getCurrentPositionAsync
    .mockResolvedValueOnce({ coords: { latitude: 49.2, longitude: 7 } })
    .mockRejectedValueOnce(new Error('Location services are off'))
    .mockReturnValueOnce(new Promise(() => {}));
  const fixes = Promise.all([1, 2, 3].map(() => location.freshFix(5000)));
  await jest.advanceTimersByTimeAsync(5000);
  expect(await fixes).toEqual([{ lat: 49.2, lng: 7 }, null, null]);
});

test('a shared link reaches the share sheet exactly once', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const url = 'https://debei.example/i/abc';
  expect(await sharing.shareLink({ url, message: 'Join me' })).toBe('shared');
  expect(share).toHaveBeenCalledWith(
    Platform.OS === 'ios' ? { message: 'Join me', url } : { message: `Join me\n${url}` },
  );
});

test('a file is shared under a name that is safe whatever the title holds', async () => {
  await sharing.shareFile({ name: 'AC/DC für 100%.ics', mimeType: 'text/calendar', text: 'BEGIN' });
  expect(File.mock.results[0].value.write).toHaveBeenCalledWith('BEGIN');
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/AC-DC-für-100-.ics', {
    mimeType: 'text/calendar',
  });
});

test('the calendar’s form gets an assumed end, and whole days from the first to the last', async () => {
  await calendarApp.add({ allDay: false, startAt: '2027-06-05T18:00:00.000Z', endAt: null });
  await calendarApp.add({
    allDay: true,
    startAt: '2027-06-04T22:00:00.000Z',
    endAt: '2027-06-06T22:00:00.000Z',
  });
  expect(createEventInCalendarAsync.mock.calls.flat()).toEqual([
    {
      allDay: false,
      startDate: '2027-06-05T18:00:00.000Z',
      endDate: '2027-06-05T21:00:00.000Z',
      timeZone: 'Europe/Berlin',
    },
    { allDay: true, startDate: '2027-06-05T10:00:00.000Z', endDate: '2027-06-06T10:00:00.000Z' },
  ]);
});

test('Android has its channel before it asks for notifications', async () => {
  let channels;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channels = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return { granted: true };
  });
  expect(await notifications.request()).toBe('granted');
  expect(channels).toEqual(Platform.OS === 'android' ? ['default'] : []);
});

test('the push token is the device’s own, or null where there is none', async () => {
  Notifications.getDevicePushTokenAsync
    .mockResolvedValueOnce({ data: 'abc' })
    .mockRejectedValueOnce(new Error('Expo Go'));
  expect(await notifications.pushToken()).toEqual({ token: 'abc', platform: Platform.OS });
  expect(await notifications.pushToken()).toBeNull();
});

test('a replaced push token is reported, and a build without pushes does not crash', () => {
  const listener = jest.fn();
  notifications.onPushToken(listener);
  Notifications.addPushTokenListener.mock.lastCall[0]({ data: 'new' });
  expect(listener).toHaveBeenCalledWith({ token: 'new', platform: Platform.OS });

  Notifications.addPushTokenListener.mockImplementationOnce(() => {
    throw new Error('Expo Go');
  });
  expect(() => notifications.onPushToken(listener)()).not.toThrow();
});

test('taps are reported and spent, the one that started the app included', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: push({ n: 1 }) });
  const listener = jest.fn();
  notifications.onTap(listener);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({
    notification: push({ n: 2 }),
  });
  expect(listener.mock.calls.flat()).toEqual([{ n: 1 }, { n: 2 }]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
});

test('a push shows in the open app unless it is silenced', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  const shows = async (channelId) =>
    (await handleNotification(push({ channelId }))).shouldShowBanner;
  const undo = notifications.silence((data) => data.channelId === 'a');
  expect([await shows('a'), await shows('b')]).toEqual([false, true]);
  undo();
  expect(await shows('a')).toBe(true);
});
