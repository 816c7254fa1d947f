import { createSlice } from '@reduxjs/toolkit';
import { act, screen } from 'expo-router/testing-library';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { languageChosen } from '@/store/preferences';
import { addSlice } from '@/store/rootReducer';
import { signedOut } from '@/store/session';
import { pass } from '../support/time';
import { start } from './miniApp';

test('a slice that is added after the start is restored, and kept for the next start', async () => {
  const stored = { count: '5', _persist: JSON.stringify({ version: 1, rehydrated: true }) };
  await AsyncStorage.setItem('debei.counter', JSON.stringify(stored));
  const counter = createSlice({
    name: 'counter',
    initialState: { count: 0 },
    reducers: { counted: (state) => void state.count++ },
  });

  const first = await start('/');
  const selectCounter = addSlice(counter, { version: 1 });
  expect(selectCounter(first.store.getState()).count).toBe(0);
  await pass(100);
  act(() => void first.store.dispatch(counter.actions.counted()));
  await pass(100);
  first.unmount();

  const second = await start('/');
  expect(selectCounter(second.store.getState()).count).toBe(6);
});

test('a slice that is added after the start with nothing stored has its initial state', async () => {
  const { store } = await start('/');
  await pass(100);
  const lamp = createSlice({ name: 'lamp', initialState: { isOn: true }, reducers: {} });
  const selectLamp = addSlice(lamp, { version: 1 });
  await pass(100);
  expect(selectLamp(store.getState()).isOn).toBe(true);
});

test('the chosen language outlasts a sign-out and a restart', async () => {
  const first = await start('/');
  act(() => void first.store.dispatch(languageChosen('de')));
  expect(screen.getByText('Entdecken')).toBeVisible();
  act(() => void first.store.dispatch(signedOut('requested')));
  await pass(100);
  first.unmount();

  await start('/');
  expect(screen.getByText('Entdecken')).toBeVisible();
});
