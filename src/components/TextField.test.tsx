import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../i18n/createI18n';
import { TextField } from './TextField';

const i18n = createI18n('en');

function createField(value, error) {
  return (
    <I18nextProvider i18n={i18n}>
      <TextField label="Area" value={value} onChangeText={() => {}} error={error} />
    </I18nextProvider>
  );
}

test('an error is announced once, although typing continues', () => {
  render(createField('', null));

  screen.rerender(createField('a', 'Enter a number.'));
  screen.rerender(createField('ab', 'Enter a number.'));

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Enter a number.']]);
});
