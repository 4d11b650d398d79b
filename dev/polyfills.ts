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

// Chromium follows a long touch with a click, which would land on the menu that it has opened.
const LONG_PRESS_MS = 500;
let touchStartTimestamp = 0;
window.addEventListener('touchstart', ({ timeStamp }) => (touchStartTimestamp = timeStamp), true);
window.addEventListener(
  'touchend',
  (event) => {
    const isLongPress = event.timeStamp - touchStartTimestamp >= LONG_PRESS_MS;
    if (isLongPress && event.cancelable && document.querySelector('[data-testid=action-menu]')) {
      event.preventDefault();
    }
  },
  true,
);

// Chromium turns a fast stroke into a fling, even with nothing to scroll, and then drops the next tap.
window.addEventListener(
  'touchmove',
  (event) => {
    if (event.target instanceof Element && event.target.closest('[data-testid=touch-overlay]')) {
      event.preventDefault();
    }
  },
  { passive: false },
);
