import { renderHook, waitFor } from '@testing-library/react-native';
import { createRectangle } from '../../../test/geometry';
import { useHasOverlap } from './useHasOverlap';

const createField = (southM) => ({
  points: createRectangle(0, southM, 100, southM + 100),
  holes: [],
});

afterEach(() => jest.restoreAllMocks());

test('finds an overlap after the first time slice has ended', async () => {
  let nowMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 15));
  const fields = [0, 100, 200, 300, 400, 450].map(createField);
  const { result } = await renderHook(() => useHasOverlap(fields));
  await waitFor(() => expect(result.current).toBe(true));
});
