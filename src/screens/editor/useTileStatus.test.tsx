import { act, renderHook } from '@testing-library/react-native';
import { createFakeNetwork } from '../../../test/fakes/device';
import { ServicesContext } from '../../services/services';
import { useTileStatus } from './useTileStatus';

function renderTileStatus(network = createFakeNetwork()) {
  const wrapper = ({ children }) => (
    <ServicesContext value={{ network }}>{children}</ServicesContext>
  );
  return renderHook(useTileStatus, { wrapper }).result;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('tiles have failed after 10 s of silence', () => {
  const status = renderTileStatus();
  act(() => jest.advanceTimersByTime(9_999));
  expect(status.current.haveTilesFailed).toBe(false);
  act(() => jest.advanceTimersByTime(1));
  expect(status.current.haveTilesFailed).toBe(true);
});

test('offline, tiles have failed until cached ones load', () => {
  const status = renderTileStatus(createFakeNetwork({ isOffline: true }));
  expect(status.current.haveTilesFailed).toBe(true);
  act(() => status.current.handleTilesLoad());
  expect(status.current.haveTilesFailed).toBe(false);
});
