import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';
import { PIXEL_RATIO, WINDOW_SIZE } from '../phone';
import { installSystemEvents } from '../systemEvents';
import './layout';

jest.mock('react-native-safe-area-context', () => {
  const { createElement } = require('react');
  const { SAFE_AREA_INSETS, WINDOW_SIZE } = require('../phone');
  const library = jest.requireActual('react-native-safe-area-context');
  const metrics = { insets: SAFE_AREA_INSETS, frame: { x: 0, y: 0, ...WINDOW_SIZE } };
  return {
    ...library,
    initialWindowMetrics: metrics,
    SafeAreaProvider: (props) =>
      createElement(library.SafeAreaProvider, { ...props, initialMetrics: metrics }),
  };
});

setUpTests();
configure({ asyncUtilTimeout: 10_000 });

const windowMetrics = { ...WINDOW_SIZE, scale: PIXEL_RATIO, fontScale: 1 };
Dimensions.set({ window: windowMetrics, screen: windowMetrics });

beforeEach(installSystemEvents);
