import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/Confirm';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/Toasts';
import { renderScreen } from '../support/renderScreen';
import { pass } from '../support/time';

function GroupSheet() {
  const confirm = useConfirm();
  const [open, setOpen] = useState(true);

  async function remove() {
    if (!(await confirm({ title: 'Delete it?', confirmLabel: 'Delete group', danger: true })))
      return;
    showToast({ message: 'Group deleted' });
    setOpen(false);
  }

  return (
    <Sheet title="Group" visible={open} onClose={() => setOpen(false)}>
      <Button label="Delete" onPress={remove} />
    </Sheet>
  );
}

const sheet = () => screen.queryByRole('heading', { name: 'Group' });

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await pass(0);
}

async function drag(translationY) {
  fireGestureHandler(getByGestureTestId('sheet-drag'), [
    { translationY: 0 },
    { translationY, velocityY: 0 },
  ]);
  await pass(50);
}

beforeEach(() => {
  renderScreen(<GroupSheet />);
});

test('a sheet closes by its button', async () => {
  await press('Close');
  expect(sheet()).toBeNull();
});

test('a sheet closes by the system’s Back', () => {
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(sheet()).toBeNull();
});

test('a long drag closes a sheet, and a short one does not', async () => {
  await drag(30);
  expect(sheet()).toBeOnTheScreen();
  await drag(200);
  expect(sheet()).toBeNull();
});

test('declining a question leaves the sheet beneath it open', async () => {
  await press('Delete');
  await press('Cancel');
  expect(screen.queryByText('Delete it?')).toBeNull();
  expect(sheet()).toBeOnTheScreen();
});

test('iOS is never given a modal on top of a modal', async () => {
  await press('Delete');
  expect(screen.getByText('Delete it?')).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
});

test('the keyboard makes way for what opens', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await press('Delete');
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test('a toast keeps clear of the keyboard', async () => {
  await press('Close');
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
  act(() => showToast({ message: 'Not saved' }));
  expect(screen.getByTestId('toastAnimatedContainer')).toHaveStyle({ top: 0 });
  act(() => showToast({ message: 'Saved' }));
  expect(screen.getByTestId('toastAnimatedContainer')).toHaveStyle({ bottom: 0 });
  await pass(5000);
});

test('confirming goes ahead, and the toast outlives the sheet', async () => {
  await press('Delete');
  await press('Delete group');
  expect(sheet()).toBeNull();
  expect(screen.getByText('Group deleted')).toBeOnTheScreen();
  await pass(5000);
  expect(screen.queryByText('Group deleted')).toBeNull();
});
