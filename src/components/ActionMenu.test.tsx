import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Keyboard, Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createI18n } from '../i18n/createI18n';
import { ActionMenu } from './ActionMenu';

function renderMenu() {
  const events = [];
  render(
    <SafeAreaProvider>
      <I18nextProvider i18n={createI18n('en')}>
        <ActionMenu
          title="Orchard"
          items={[{ label: 'Rename', onPress: () => events.push('rename') }]}
          onClose={() => events.push('close')}
        />
      </I18nextProvider>
    </SafeAreaProvider>,
  );
  return events;
}

test('a choice closes the menu before it acts', () => {
  const events = renderMenu();

  fireEvent.press(screen.getByRole('button', { name: 'Rename' }));

  expect(events).toEqual(['close', 'rename']);
});

test('a tap outside only closes the menu', () => {
  const events = renderMenu();

  fireEvent.press(screen.getByTestId('modal-backdrop'));

  expect(events).toEqual(['close']);
});

test('on iOS the menu is no Modal, whose dismissal would block what a choice opens', () => {
  renderMenu();

  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test('opening the menu dismisses the keyboard, which would cover it', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  renderMenu();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
