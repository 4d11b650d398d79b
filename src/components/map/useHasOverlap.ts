import { useEffect, useState } from 'react';
import { searchForOverlap } from '../../geometry/overlap';
import type { Polygon } from '../../geometry/types';
import { MOTION_DURATION_MS } from '../../theme/tokens';

const TIME_SLICE_MS = 20;

/**
 * Whether any two of `polygons` overlap. The search can take seconds, so it starts once a sheet
 * has had time to open, and runs in slices between which touches are handled.
 */
export function useHasOverlap(polygons: readonly Polygon[]): boolean {
  const [hasOverlap, setHasOverlap] = useState(false);
  useEffect(() => {
    const search = searchForOverlap(polygons);
    let timer = setTimeout(runSlice, MOTION_DURATION_MS);

    function runSlice() {
      const deadline = Date.now() + TIME_SLICE_MS;
      let step = search.next();
      while (!step.done && Date.now() < deadline) {
        step = search.next();
      }
      if (step.done) {
        setHasOverlap(step.value);
      } else {
        timer = setTimeout(runSlice, 0);
      }
    }

    return () => clearTimeout(timer);
  }, [polygons]);
  return hasOverlap;
}
