import { fireEvent, screen } from '@testing-library/react-native';
import { flushPromises } from './renderApp';

/** Presses the topmost control with `name`, and waits for the resulting save. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await flushPromises();
}

/** Presses the row of a project, folder or setting. */
export async function pressRow(title) {
  fireEvent.press(screen.getByText(title));
  await flushPromises();
}

export async function chooseFromMenu(projectOrFolderName, itemLabel) {
  await pressControl(`Options for ${projectOrFolderName}`);
  await pressControl(itemLabel);
}

export function typeName(name) {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
}
