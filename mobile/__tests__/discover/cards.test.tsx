import { atLocal } from '@debei/core/time';
import { screen } from '@testing-library/react-native';
import { EventRow } from '@/components/cards/EventRow';
import { RecommendedTile } from '@/components/discover/RecommendedTile';
import { underDayHeadings } from '@/components/discover/listItems';
import { aPerson } from '../support/events';
import { renderScreen } from '../support/renderScreen';
import { aCard, NOON } from './discover';

const june = (day, time = '00:00') => atLocal(`2027-06-0${day}`, time);
const MAY = atLocal('2027-05-20');
const friends = (count, ...names) => ({
  friendsGoing: names.map(aPerson),
  friendsGoingCount: count,
});

test.each([
  ['Sat 20:00', {}],
  ['Sat 23:00', { startAt: june(5, '23:00'), endAt: june(6, '05:00') }],
  ['Fri 18:00 · until 6 Jun', { startAt: june(4, '18:00'), endAt: june(6, '22:00') }],
  ['On now', { startAt: june(1, '11:00'), endAt: null }],
  ['On now · until 16:00', { startAt: june(1, '11:00'), endAt: june(1, '16:00') }],
  ['On now · until 6 Jun', { startAt: june(1, '09:00'), endAt: june(6, '18:00') }],
  ['Until 6 Jun', { startAt: MAY, endAt: june(6, '18:00') }],
  ['Today, all day', { allDay: true, startAt: june(1), endAt: june(2) }],
  ['Until 6 Jun', { allDay: true, startAt: MAY, endAt: june(7) }],
  ['4 Jun to 6 Jun', { allDay: true, startAt: june(4), endAt: june(7) }],
  [/about 1\skm/, { approximate: true, distanceKm: 0 }],
  [/about 14\skm/, { approximate: true, distanceKm: 14.9 }],
  [/· 14\skm/, { distanceKm: 14.9 }],
  [/· 15\skm/, { distanceKm: 15 }],
  [/about 3\skm/, { approximate: true, distanceKm: 3.4 }],
  ['Lea is going', friends(1, 'Lea Klein')],
  ['Lea, Samir and 3 others are going', friends(5, 'Lea', 'Samir', 'Ida')],
  ['You and Lea are going', { myAnswer: 'going', ...friends(1, 'Lea') }],
])('a card reads %s', (text, fields) => {
  jest.setSystemTime(new Date(NOON));
  renderScreen(<EventRow event={aCard({ lat: null, lng: null, ...fields })} />);
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test.each([
  [/^Jun19.*Sat 20:00 · Alte Werft/i, { startAt: atLocal('2027-06-19', '20:00'), endAt: null }],
  [/^Jun1Jazz.*Until 6 Jun/i, { allDay: true, startAt: MAY, endAt: june(7) }],
])('a recommended card reads %s', (text, fields) => {
  jest.setSystemTime(new Date(NOON));
  renderScreen(<RecommendedTile event={aCard({ lat: null, lng: null, reasons: [], ...fields })} />);
  expect(screen.getByTestId('recommended-card')).toHaveTextContent(text);
});

test('an event that is under way is listed on the first day that was asked for', () => {
  const events = [
    aCard({ title: 'Exhibition', startAt: MAY, endAt: june(9) }),
    aCard({ title: 'Quiz', startAt: june(4, '19:00'), endAt: null }),
    aCard({ title: 'Night run', startAt: june(5, '00:30'), endAt: null }),
  ];
  const items = underDayHeadings(events, '2027-06-04').map(({ day, event }) => day ?? event.title);
  expect(items).toEqual(['2027-06-04', 'Exhibition', 'Quiz', '2027-06-05', 'Night run']);
});
