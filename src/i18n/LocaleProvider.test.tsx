import { screen } from '@testing-library/react-native';
import { createFakeLocale } from '../../test/fakes/device';
import { renderApp } from '../../test/renderApp';
import { setAppState } from '../../test/systemEvents';

const HIDDEN = { includeHiddenElements: true };

test('the app starts in the system language', async () => {
  await renderApp({ locale: createFakeLocale({ languageTags: ['sl-SI'] }) });

  expect(screen.getByText('Projektov še ni')).toBeOnTheScreen();
});

test("numbers follow the system's region rather than its language", async () => {
  await renderApp({ locale: createFakeLocale({ decimal: ',', grouping: '.' }) });

  expect(screen.getByText('1,25 ha', HIDDEN)).toBeOnTheScreen();
});

test('a change of the system language applies on return to the app', async () => {
  const { services } = await renderApp();
  await setAppState('background');
  services.locale.getLanguageTags.mockReturnValue(['fr-FR']);

  await setAppState('active');

  expect(screen.getByText('Aucun projet pour l’instant')).toBeOnTheScreen();
});
