import { act, fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { MiniMap } from '@/components/map/MiniMap';
import { PinMap } from '@/components/map/PinMap';
import { appearanceChosen } from '@/store/preferences';
import { categoryMotifs } from '@/theme/motifs';
import { renderScreen } from '../support/renderScreen';
import { showMap } from '../support/showMap';
import { pass } from '../support/time';

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig: {} } };
});

const motif = categoryMotifs.concert;
const pin = (label, lat, lng, count = 1) => ({ id: label, label, lat, lng, count, motif });
const werft = pin('Alte Werft', 49.231, 6.991, 3);
const cafe = pin('Café Würfel', 49.236, 7.001);
const stage = pin('Bühne', 49.4433, 6.6387, 2);
const foyer = pin('Foyer', 49.44331, 6.63871);
const park = pin('Stadtpark', 49.4663, 7.1681);
const pins = [werft, cafe, stage, foyer, park];

const hiddenToo = { includeHiddenElements: true };
const button = (name) => screen.getByRole('button', { name });
const buttons = () => screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);
const platformMap = () => screen.queryByTestId('platform-map', hiddenToo);

async function renderMap(props = {}, options = {}) {
  const onSelect = jest.fn();
  const map = (more) => (
    <PinMap
      pins={pins}
      counts="events"
      selectedId={null}
      onSelect={onSelect}
      {...props}
      {...more}
    />
  );
  const { store } = renderScreen(map(), options);
  await showMap();
  return { onSelect, store, update: (more) => screen.rerender(map(more)) };
}

function buildWithMapsKey(hasAndroidMapsKey) {
  Constants.executionEnvironment = 'bare';
  Constants.expoConfig.extra = { hasAndroidMapsKey };
}
beforeEach(() => buildWithMapsKey(true));

test('starts with every pin in sight, and clusters sum their counts', async () => {
  await renderMap();
  expect(buttons()).toEqual(['Stadtpark', '3 events near Merzig', '4 events near Saarbrücken']);
});

test('names places in German', async () => {
  await renderMap({ counts: 'places' }, { language: 'de' });
  expect(button('3 Orte rund um Merzig')).toBeOnTheScreen();
});

test('a tapped cluster comes apart, a pin is selected and the ground clears that', async () => {
  const { onSelect, update } = await renderMap();
  fireEvent.press(button('4 events near Saarbrücken'));
  expect(buttons()).toEqual(['Café Würfel', 'Alte Werft, 3 events']);

  fireEvent.press(button('Alte Werft, 3 events'));
  fireEvent.press(platformMap(), { nativeEvent: { action: 'marker-press' } });
  expect(onSelect).toHaveBeenLastCalledWith(werft);
  update({ selectedId: werft.id });
  expect(button('Alte Werft, 3 events')).toBeSelected();

  fireEvent.press(platformMap(), { nativeEvent: { action: 'press' } });
  expect(onSelect).toHaveBeenLastCalledWith(null);
});

test('pins that no zoom can part are offered as a list', async () => {
  const { onSelect } = await renderMap();
  for (const twin of [stage, foyer]) {
    fireEvent.press(button('3 events near Merzig'));
    expect(screen.getByText('3 events here')).toBeOnTheScreen();
    fireEvent.press(button(twin.label));
    expect(onSelect).toHaveBeenLastCalledWith(twin);
    expect(screen.queryByText('3 events here')).toBeNull();
  }
});

test('keeps a chosen view while it shows a pin, and moves once it shows none', async () => {
  const { update } = await renderMap();
  fireEvent.press(button('4 events near Saarbrücken'));
  update({ pins: [cafe, park] });
  expect(buttons()).toEqual(['Café Würfel']);
  update({ pins: [park] });
  expect(buttons()).toEqual(['Stadtpark']);
});

test('an untouched overview widens for new pins', async () => {
  const { update } = await renderMap({ pins: [park] });
  update({ pins: [park, pin('Metz', 49.12, 6.17)] });
  expect(buttons()).toEqual(['Stadtpark', 'Metz']);
});

test('shows the user’s area, unless that is far from the region', async () => {
  const { update } = await renderMap({ origin: { lat: 49.47, lng: 7.17 } });
  fireEvent.press(button('Show my area'));
  expect(buttons()).toEqual(['Stadtpark', 'Show my area']);
  update({ origin: { lat: 52.52, lng: 13.4 } });
  expect(buttons()).toEqual(['Stadtpark']);
});

test('markers stop tracking their views once drawn', async () => {
  const { update } = await renderMap();
  await pass(1000);
  update({ selectedId: werft.id });
  expect(button('Stadtpark')).toHaveProp('tracksViewChanges', false);
  expect(button('4 events near Saarbrücken')).toHaveProp('tracksViewChanges', true);
});

test('follows the dark appearance', async () => {
  const { store } = await renderMap();
  act(() => void store.dispatch(appearanceChosen('dark')));
  expect(platformMap()).toHaveProp('userInterfaceStyle', 'dark');
});

test('without a maps key Android gets the drawn map, which works alike', async () => {
  buildWithMapsKey(false);
  const { onSelect } = await renderMap();
  expect(platformMap() === null).toBe(Platform.OS === 'android');

  fireEvent.press(button('4 events near Saarbrücken'));
  await pass(1000);
  fireEvent.press(button('Café Würfel'));
  expect(onSelect).toHaveBeenLastCalledWith(cafe);
});

test('Expo Go on Android gets the drawn map, even with a key', async () => {
  Constants.executionEnvironment = 'storeClient';
  await renderMap();
  expect(platformMap() === null).toBe(Platform.OS === 'android');
});

test('the small map holds still on its position, from further off if that is vague', async () => {
  renderScreen(<MiniMap position={park} motif={motif} />);
  await showMap({ width: 358, height: 160 });
  const { region, scrollEnabled, zoomEnabled } = platformMap().props;
  expect(region).toMatchObject({ latitude: park.lat, longitude: park.lng });
  expect([scrollEnabled, zoomEnabled]).toEqual([false, false]);

  screen.rerender(<MiniMap position={park} motif={motif} approximate />);
  expect(platformMap().props.region.longitudeDelta).toBeGreaterThan(4 * region.longitudeDelta);
});
