import { fireEvent, screen } from '@testing-library/react-native';
import { pass } from './time';

const hiddenToo = { includeHiddenElements: true };

/** Does what a phone would for the map on the screen: lays it out and reports it ready. */
export async function showMap(layout = { width: 390, height: 600 }) {
  fireEvent(await screen.findByTestId('map-frame', hiddenToo), 'layout', {
    nativeEvent: { layout },
  });
  await pass(0);
  const map = screen.queryByTestId('platform-map', hiddenToo);
  if (map) fireEvent(map, 'mapReady');
}
