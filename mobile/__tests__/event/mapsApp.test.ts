import { Linking, Platform } from 'react-native';
import { mapsApp } from '@/services/mapsApp';

const LABEL = 'Bar%20%26%20Grill%20%28Hof%29';

test.each([
  [false, { ios: `maps://?q=${LABEL}&ll=49.2,7`, android: `geo:49.2,7?q=49.2,7(${LABEL})` }],
  [true, { ios: `maps://?q=${LABEL}&sll=49.2,7`, android: `geo:49.2,7?q=${LABEL}` }],
])('hands a spot to the maps app (approximate: %s)', async (approximate, urls) => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await mapsApp.show({ lat: 49.2, lng: 7, label: 'Bar & Grill (Hof)', approximate });
  expect(openURL).toHaveBeenLastCalledWith(urls[Platform.OS]);
});
