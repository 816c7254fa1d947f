import { fireEvent, screen } from '@testing-library/react-native';
import { pass } from './time';

export const button = (name) => screen.queryByRole('button', { name });

/** Of several controls of one name, the last is that of the dialog on top. */
export async function press(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await pass(100);
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await pass(100);
}
