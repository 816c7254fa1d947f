import { screen } from 'expo-router/testing-library';
import { renderApp } from '../support/renderApp';

test('the app’s own route files start at the tabs', async () => {
  await renderApp('/');
  expect(screen.getByRole('tab', { name: 'Discover' })).toBeSelected();
});
