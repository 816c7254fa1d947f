import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PeoplePicker } from '@/components/people/PeoplePicker';
import { press } from '../support/controls';
import { renderScreen } from '../support/renderScreen';
import { refusal } from '../support/server';
import { pass } from '../support/time';
import { aUser } from '../support/users';
import { aFriend, circleRoutes, renderCircle } from './circle';

const [jonas, lea, samir, troll] = ['Jonas', 'Lea', 'Samir', 'Troll'].map((name) => aFriend(name));

it('takes a request off the tab at once, and puts it back if that fails', async () => {
  let respond;
  const reply = new Promise((resolve) => (respond = resolve));
  const requests = [{ id: '1', direction: 'incoming', person: jonas }];
  await renderCircle('/', {
    routes: { ...circleRoutes({ requests }), 'POST /friends/requests/1/accept': () => reply },
  });
  await screen.findByRole('button', { name: 'Add friends, 1 new' });

  await press('Accept Jonas');
  expect(await screen.findByText('All friends')).toBeOnTheScreen();
  expect(screen.queryByText('Requests')).toBeNull();
  respond(refusal('internal'));
  expect(await screen.findByText('Requests')).toBeOnTheScreen();
  expect(screen.queryByText('All friends')).toBeNull();
});

it('answers only one request on a double tap', async () => {
  const requests = [jonas, troll].map((person) => ({
    id: person.id,
    direction: 'incoming',
    person,
  }));
  const accepting = 'POST /friends/requests/:id/accept';
  const { server } = await renderCircle('/', {
    routes: { ...circleRoutes({ requests }), [accepting]: () => new Promise(() => {}) },
  });
  await press('Accept Jonas');
  await press('Accept Troll');
  await pass(1000);
  expect(server.requestsTo(accepting)).toHaveLength(1);
  await press('Accept Troll');
  await waitFor(() => expect(server.requestsTo(accepting)).toHaveLength(2));
});

it('asks before ending a friendship', async () => {
  const { server } = await renderCircle('/u/jonas', {
    routes: {
      ...circleRoutes({ friends: [jonas] }),
      'GET /people/jonas': jonas,
      'DELETE /friends/jonas': {},
    },
  });
  await press('Remove friend');
  await screen.findByText('Remove Jonas as a friend?');
  expect(server.requestsTo('DELETE /friends/jonas')).toEqual([]);
  fireEvent.press(screen.getAllByRole('button', { name: 'Remove friend' }).at(-1));
  await waitFor(() => expect(server.requestsTo('DELETE /friends/jonas')).toHaveLength(1));
});

it('picks a whole group, without oneself, the blocked and those already in', async () => {
  const members = [aUser(), jonas, lea, samir, troll];
  const groups = [{ id: 'g', name: 'Kickers', members, memberIds: members.map(({ id }) => id) }];
  const onChange = jest.fn();
  renderScreen(<PeoplePicker selectedIds={[]} lockedIds={[lea.id]} onChange={onChange} />, {
    routes: circleRoutes({ friends: [jonas, lea], groups, blocked: [troll] }),
  });
  await screen.findByText('Samir');
  await waitFor(() => expect(screen.queryByText('Troll')).toBeNull());
  await press('Kickers', 'checkbox');
  expect(onChange).toHaveBeenCalledWith([jonas.id, samir.id]);
  expect(screen.getByRole('checkbox', { name: /Lea/, checked: true })).toBeDisabled();
  expect(screen.getAllByText(/already added/)).toHaveLength(1);
});

it('starts a long list short, and searches all of it as people spell', async () => {
  const friends = [...Array(40).keys(), 'Jürgen'].map((name) => aFriend(String(name)));
  renderScreen(<PeoplePicker friendsOnly selectedIds={[]} onChange={jest.fn()} />, {
    routes: circleRoutes({ friends }),
  });
  await screen.findByText('Show 1 more');
  fireEvent.changeText(screen.getByLabelText('Search friends'), '@JUERG');
  expect(screen.getByRole('checkbox')).toHaveTextContent(/Jürgen/);
});
