import { act } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';

const appStateListeners = new Set();
const backListeners = new Set();

function addListener(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

/** Replaces the preset's `AppState` and `BackHandler` mocks, which emit no events. */
export function installSystemEvents() {
  AppState.currentState = 'active';
  AppState.addEventListener = (type, listener) =>
    addListener(type === 'change' ? appStateListeners : new Set(), listener);
  BackHandler.addEventListener = (_type, listener) => addListener(backListeners, listener);
}

export async function setAppState(state) {
  AppState.currentState = state;
  await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
}

/** Calls the newest listener first, until one handles the event, as Android does. */
export async function pressAndroidBack() {
  await act(async () => [...backListeners].reverse().some((listener) => listener()));
}
