import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Linking } from 'react-native';
import { StandingTag } from '@/components/cards/StandingTag';
import { Admission } from '@/components/event/Admission';
import { Cover } from '@/components/pictures/Cover';
import { en } from '@/locales/en';
import { anEventDetail } from '../support/events';
import { renderScreen } from '../support/renderScreen';

const picture = { id: 'poster', width: 700, height: 990, placeholder: 'hash', credit: null };

test.each([
  ['public', undefined, 'disk'],
  ['private', { Authorization: expect.stringMatching(/^Bearer ./) }, 'memory'],
])("a %s event's picture is loaded with %j, and kept in %s", (visibility, headers, cachePolicy) => {
  renderScreen(<Cover subject={anEventDetail({ picture, visibility })} />);
  expect(screen.UNSAFE_getByType(Image).props).toMatchObject({
    source: { uri: expect.stringMatching(/\/api\/pictures\/poster\/row$/), headers },
    placeholder: { thumbhash: 'hash' },
    cachePolicy,
  });
});

test('a card has one tag at most, the most decisive', () => {
  const reasons = [
    ['Sold out', { soldOut: true }],
    ['Full', { capacity: 2, counts: { going: 2 } }],
    [en.company.meet.title, { openToMeetCount: 1 }],
    ['Free entry', { free: true }],
  ];
  renderScreen(<></>);
  reasons.forEach(([label], index) => {
    const fields = Object.assign({}, ...reasons.slice(index).map(([, facts]) => facts));
    screen.rerender(<StandingTag event={anEventDetail(fields)} />);
    expect(screen.getByText(/./)).toHaveTextContent(label);
  });
});

test('tickets open the shop, and are not offered once it is over or cancelled', () => {
  const terms = { price: '€12', doorsMinutes: 90, ticketLink: 'https://www.tickets.example/jazz' };
  renderScreen(<Admission event={anEventDetail(terms)} />);
  expect(screen.getByText('Doors at 18:30')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('link', { name: 'Tickets at tickets.example' }));
  expect(Linking.openURL).toHaveBeenCalledWith(terms.ticketLink);
  for (const fields of [{ days: ['2027-05-01'] }, { status: 'cancelled' }]) {
    screen.rerender(<Admission event={anEventDetail({ ...terms, ...fields })} />);
    expect(screen.queryByRole('link')).toBeNull();
  }
});
