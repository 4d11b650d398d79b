import { fireEvent, screen } from '@testing-library/react-native';
import { openEditor } from './editorDriver';
import { flushPromises } from './renderApp';
import { buildShape } from './seed';

/** Opens a seeded project in the editor. `overrides` replaces some of the fake services. */
export async function openProjectForExport(projectFields = {}, overrides = {}) {
  const { services } = await openEditor({ shapes: [buildShape()], ...projectFields }, overrides);
  return services;
}

export async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
  await flushPromises();
}

export function chooseOption(name: string) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

/** Opens the Export screen of a seeded project, and waits for its preview. */
export async function openExportScreen(projectFields = {}, overrides = {}) {
  const services = await openProjectForExport(projectFields, overrides);
  await pressButton('Export');
  await screen.findByTestId('export-preview');
  return services;
}
