import { act, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';

import { confirmAction, showSnackbar } from '@/services/feedback';

import { renderScreen } from '../support/render';

const KEYBOARD_HEIGHT = 300;

it('shows a snackbar above the open keyboard', async () => {
  const keyboardState = { isVisible: true, height: KEYBOARD_HEIGHT };
  (useKeyboardState as jest.Mock).mockImplementation((selectState) => selectState(keyboardState));
  await renderScreen(() => null);

  await act(async () => showSnackbar('Saved'));

  expect(screen.UNSAFE_getByType(Snackbar).props.wrapperStyle.bottom).toBeGreaterThan(KEYBOARD_HEIGHT);
});

it('dismisses the keyboard when a confirmation opens', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  void confirmAction({ title: 'Discard your changes?', confirmLabel: 'Discard' });

  expect(dismissKeyboard).toHaveBeenCalled();
});
