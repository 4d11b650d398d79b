import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';
import { PIXEL_RATIO, WINDOW_SIZE } from '../phone';
import { installSystemEvents } from '../systemEvents';
import './layout';

jest.mock('react-native-safe-area-context', () => {
  const { createElement } = jest.requireActual('react');
  const { SAFE_AREA_INSETS, WINDOW_SIZE } = jest.requireActual('../phone');
  const library = jest.requireActual('react-native-safe-area-context');
  const metrics = { insets: SAFE_AREA_INSETS, frame: { x: 0, y: 0, ...WINDOW_SIZE } };
  return {
    ...library,
    initialWindowMetrics: metrics,
    SafeAreaProvider: (props) =>
      createElement(library.SafeAreaProvider, { ...props, initialMetrics: metrics }),
  };
});

// @gorhom/bottom-sheet causes both on every mount. Jest's views have no node handle.
const IGNORED_WARNINGS = /Dependencies should only be used on the web|scrollable node handle id/;
const warn = console.warn;
console.warn = (message, ...details) => IGNORED_WARNINGS.test(message) || warn(message, ...details);

setUpTests();
configure({ asyncUtilTimeout: 10_000 });

const windowMetrics = { ...WINDOW_SIZE, scale: PIXEL_RATIO, fontScale: 1 };
Dimensions.set({ window: windowMetrics, screen: windowMetrics });

beforeEach(installSystemEvents);
