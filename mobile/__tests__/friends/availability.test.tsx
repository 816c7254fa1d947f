import { addDays, atLocal, dayOf, HOUR, SECOND, toInstant } from '@debei/core/time';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AvailabilitySheet } from '@/components/availability/AvailabilitySheet';
import { FreeFriendsCard } from '@/components/availability/FreeFriendsCard';
import { press } from '../support/controls';
import { renderScreen } from '../support/renderScreen';
import { refusal } from '../support/server';
import { pass } from '../support/time';
import { aFriend, circleRoutes, renderCircle } from './circle';

const fromNow = (ms) => toInstant(Date.now() + ms);

describe('the sheet', () => {
  function openSheet(routes) {
    jest.setSystemTime(new Date('2027-06-01T23:30:00Z'));
    const onClose = jest.fn();
    const { server } = renderScreen(<AvailabilitySheet onClose={onClose} />, {
      routes: { ...circleRoutes(), ...routes },
    });
    return { onClose, server };
  }

  it('saves the night in progress, and keeps the note through a refusal and a failure', async () => {
    const { onClose, server } = openSheet({ 'PUT /availability': refusal('internal') });
    await press('Drinks', 'radio');
    fireEvent.changeText(screen.getByLabelText('Note'), 'x'.repeat(81));
    await press('Save');
    expect(await screen.findByText('At most 80 characters')).toBeOnTheScreen();

    fireEvent.changeText(screen.getByLabelText('Note'), ' One more? ');
    await press('Save');
    await screen.findByRole('button', { name: 'Retry' });
    expect(onClose).not.toHaveBeenCalled();
    server.routes['PUT /availability'] = ({ body }) => body;
    await press('Retry');
    await waitFor(() => expect(onClose).toHaveBeenCalled());
    expect(server.requestsTo('PUT /availability')[1].body).toEqual({
      from: '2027-06-01T16:00:00.000Z',
      to: '2027-06-02T02:00:00.000Z',
      mood: 'drinks',
      note: 'One more?',
    });
  });

  it('sends only what was changed, and all of it once another device has cleared it', async () => {
    const tonight = { from: '2027-06-01T16:00:00.000Z', to: '2027-06-02T02:00:00.000Z' };
    const { onClose, server } = openSheet({
      'GET /availability': { ...tonight, mood: 'food', note: 'Pizza' },
      'PATCH /availability': refusal('conflict'),
      'PUT /availability': ({ body }) => body,
    });
    await screen.findByDisplayValue('Pizza');
    await press('Drinks', 'radio');
    server.routes['GET /availability'] = () => null;
    await press('Save');
    expect(await screen.findByText(/changed in the meantime/)).toBeOnTheScreen();
    expect(server.requestsTo('PATCH /availability')[0].body).toEqual({ mood: 'drinks' });

    await waitFor(() => expect(screen.getByLabelText('Note')).toHaveDisplayValue(''));
    await press('Save');
    await waitFor(() => expect(onClose).toHaveBeenCalled());
    expect(server.requestsTo('PUT /availability')[0].body).toEqual({
      ...tonight,
      mood: 'drinks',
      note: null,
    });
  });

  it('says what it replaces, asks before losing a note, and clears', async () => {
    const mine = {
      from: '2027-06-01T20:00:00.000Z',
      to: '2027-06-03T01:00:00.000Z',
      mood: 'food',
      note: null,
    };
    const { onClose, server } = openSheet({
      'GET /availability': mine,
      'DELETE /availability': {},
    });
    expect(
      await screen.findByText('This replaces: Until tomorrow, 03:00 · Food'),
    ).toBeOnTheScreen();
    fireEvent.changeText(screen.getByLabelText('Note'), 'Pizza');
    await press('Close');
    await press('Cancel');
    expect(onClose).not.toHaveBeenCalled();

    await press('Clear');
    await waitFor(() => expect(onClose).toHaveBeenCalled());
    expect(server.requestsTo('DELETE /availability')).toHaveLength(1);
  });
});

it('shows a free friend from the offline cache, until the moment their time ends', async () => {
  const friends = [
    aFriend('Jonas', { from: fromNow(-HOUR), to: fromNow(50 * SECOND), note: 'Pizza?' }),
  ];
  const online = await renderCircle('/', { routes: circleRoutes({ friends }) });
  await screen.findByText('Pizza?');
  await pass(5 * SECOND);
  online.unmount();

  await renderCircle('/', { reachable: false });
  await screen.findByText('Pizza?');
  await pass(Date.parse(friends[0].availability.to) - Date.now() - SECOND);
  expect(screen.getByText('Pizza?')).toBeOnTheScreen();
  await pass(2 * SECOND);
  expect(screen.queryByText('Pizza?')).toBeNull();
});

it('plans with those who are free together on a day', async () => {
  const day = addDays(dayOf(fromNow(0)), 3);
  const free = (from, to) => ({ from: atLocal(day, from), to: atLocal(day, to), mood: 'drinks' });
  const friends = [
    aFriend('Ida', free('09:00', '11:00')),
    aFriend('Jonas', free('17:00', '21:00')),
    aFriend('Lea', free('19:00', '23:00')),
    aFriend('Samir'),
  ];
  const app = await renderCircle('/', {
    routes: circleRoutes({ friends }),
    Home: () => <FreeFriendsCard day={day} />,
  });
  expect(await screen.findByText('3 friends are free')).toBeOnTheScreen();
  // No time holds for all three, so the line names none.
  expect(screen.getByText('Drinks')).toBeOnTheScreen();
  await press('Plan with Jonas and Lea');
  expect(app.getSearchParams()).toEqual({
    inviteeIds: 'jonas,lea',
    title: 'Out for drinks',
    category: 'nightlife',
    startAt: atLocal(day, '19:00'),
    endAt: atLocal(day, '21:00'),
  });
});
