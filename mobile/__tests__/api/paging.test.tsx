import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { useOpenInvitationsQuery } from '@/api/calendar';
import { useGroupInvitationsQuery, useGroupPlansQuery } from '@/api/groups';
import { useMyOffersQuery, useSourcesQuery } from '@/api/sources';
import { renderScreen } from '../support/renderScreen';

it.each([
  ['/calendar/invitations', useOpenInvitationsQuery, undefined],
  ['/groups/invitations', useGroupInvitationsQuery, undefined],
  ['/groups/kickers/events', useGroupPlansQuery, 'kickers'],
  ['/me/programme-offers', useMyOffersQuery, undefined],
  ['/sources', useSourcesQuery, undefined],
])('reads every page of %s', async (path, useList, argument) => {
  function Ids() {
    const { data = [] } = useList(argument);
    return <Text>{(data.items ?? data).map(({ id }) => id).join()}</Text>;
  }
  await renderScreen(<Ids />, {
    routes: {
      [`GET ${path}`]: ({ query: { cursor } }) => ({
        items: [{ id: cursor ?? 'first' }],
        nextCursor: cursor ? null : 'second',
      }),
    },
  });
  expect(await screen.findByText('first,second')).toBeOnTheScreen();
});
