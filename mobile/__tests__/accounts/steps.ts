import { fireEvent, screen } from '@testing-library/react-native';
import { pass } from '../support/time';

/** Of several buttons of one name, the last is that of the dialog on top. */
export async function press(name) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
  await pass(100);
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await pass(100);
}

export const bodiesOf = ({ server }, route) => server.requestsTo(route).map(({ body }) => body);

export function accountRoutes(user) {
  let saved = user;
  return { 'GET /me': () => saved, 'PATCH /me': ({ body }) => (saved = { ...saved, ...body }) };
}
