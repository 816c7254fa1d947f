import { requiredText } from '@debei/core/schemas/fields';
import { fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Text } from 'react-native';
import * as z from 'zod';
import { resolverFor } from '@/forms/resolverFor';
import { useFieldErrorText } from '@/hooks/useErrorText';
import { renderScreen } from '../support/renderScreen';

const resolver = resolverFor(() => z.object({ title: requiredText(3) }));

function Form() {
  const { trigger, formState } = useForm({ resolver, defaultValues: { title: 'Picnic' } });
  const fieldErrorText = useFieldErrorText();
  return (
    <Text onPress={() => trigger()}>
      {fieldErrorText(formState.errors.title?.message) ?? 'Check'}
    </Text>
  );
}

test.each([
  ['de', 'Höchstens 3 Zeichen'],
  ['en', 'At most 3 characters'],
])('a schema’s complaint is worded in %s', async (language, text) => {
  renderScreen(<Form />, { language });
  fireEvent.press(screen.getByText('Check'));
  expect(await screen.findByText(text)).toBeVisible();
});
