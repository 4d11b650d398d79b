import { act, fireEvent, screen } from '@testing-library/react-native';
import { setTimeout } from 'node:timers/promises';
import { createFakeStorage } from './fakes/storage';
import { pressControl, pressRow } from './libraryScreens';
import { flushPromises, renderApp } from './renderApp';
import { readStoredProjects, seedProject, seedSettings } from './seed';
import { interpolatePath } from './touchPaths';

/** Lets the fake map become ready and report its region. */
export async function settleMap() {
  await act(() => setTimeout(5));
  await act(() => setTimeout(5));
}

/** Seeds a project from `fields`, starts the app and opens the project's editor. */
export async function openEditor({ settings, ...fields } = {}, overrides = {}) {
  const storage = createFakeStorage();
  const project = await seedProject(storage, fields);
  if (settings) {
    await seedSettings(storage, settings);
  }
  const { services, restart } = await renderApp({ storage, ...overrides });

  async function openProject() {
    await pressRow(project.name);
    await settleMap();
  }

  await openProject();
  return {
    services,
    storage,
    openProject,
    get map() {
      return services.MapView.current;
    },
    async restartAndOpen() {
      await restart();
      await openProject();
    },
    async readProject() {
      await flushPromises();
      return (await readStoredProjects(storage))[0];
    },
    async tapPosition(position) {
      await services.MapView.current.press(position);
      await settleMap();
    },
  };
}

export async function chooseOption(name) {
  await pressControl(name, 'radio');
  await settleMap();
}

/** Sends a responder event to the overlay. `points` are all the fingers that are down. */
export function sendTouch(eventName, points) {
  const touches = points.map(({ x, y }) => ({ pageX: x, pageY: y }));
  const handler = screen.getByTestId('touch-overlay').props[`onResponder${eventName}`];
  act(() => void handler({ nativeEvent: { touches } }));
}

export function pressAndMove(corners) {
  const [start, ...samples] = interpolatePath(corners);
  sendTouch('Grant', [start]);
  sendTouch('Start', [start]);
  samples.forEach((point) => sendTouch('Move', [point]));
}

export async function liftFinger() {
  sendTouch('End', []);
  sendTouch('Release', []);
  await settleMap();
}

export async function dragThrough(corners) {
  pressAndMove(corners);
  await liftFinger();
}

export function tapAt(point) {
  return dragThrough([point]);
}

/** Moves a slider through `values` and releases it at the last. */
export async function dragSlider(label, values) {
  values.forEach((value) => fireEvent(screen.getByLabelText(label), 'valueChange', value));
  fireEvent(screen.getByLabelText(label), 'slidingComplete', values.at(-1));
  await flushPromises();
}

export function getChipText() {
  return screen.getByTestId('chip-value').props.children;
}

export function getChipNumber() {
  return Number(getChipText().replaceAll(',', ''));
}

export async function chooseChipUnit(unitName) {
  await pressControl(/^Unit: /);
  await chooseOption(unitName);
}
