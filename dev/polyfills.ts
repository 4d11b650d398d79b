import { BackHandler, TextInput } from 'react-native';

// Adds the React Native APIs that the app needs and react-native-web lacks.

// @gorhom/bottom-sheet calls this on blur.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

const backListeners = new Set<() => unknown>();

Object.assign(BackHandler, {
  addEventListener(_eventName: string, listener: () => unknown) {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  },
});

// Escape stands in for Android Back. An open `Modal` handles the key itself.
window.addEventListener(
  'keyup',
  ({ key }) => {
    if (key === 'Escape' && !document.querySelector('[aria-modal]')) {
      [...backListeners].reverse().some((listener) => listener());
    }
  },
  { capture: true },
);
