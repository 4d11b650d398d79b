import { act, render } from '@testing-library/react-native';
import { setImmediate } from 'node:timers/promises';
import { App } from '../src/App';
import { createFakeServices } from './fakes/services';

/** Runs every promise chain that waits only for the fakes, such as a load or an autosave. */
export function flushPromises() {
  return act(() => setImmediate());
}

/** Renders the app over fake services, of which `overrides` replaces some. */
export async function renderApp(overrides = {}) {
  const services = createFakeServices(overrides);
  let view = render(<App services={services} />);
  await flushPromises();

  /** Starts the app again on the same services, without a background event before it stops. */
  async function restart() {
    await flushPromises();
    view.unmount();
    view = render(<App services={services} />);
    await flushPromises();
  }

  return { services, restart };
}
