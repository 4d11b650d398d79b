import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

export interface BufferedValue<Value> {
  value: Value;
  change(value: Value): void;
  /** Saves the last change, if there is one. */
  commit(): void;
}

/**
 * Collects typing or a slider's movement into one edit. A pending change is also saved when the
 * component unmounts or the app leaves the foreground.
 */
export function useBufferedValue<Value extends string | number>(
  savedValue: Value,
  save: (value: Value) => void,
): BufferedValue<Value> {
  const [pendingValue, setPendingValue] = useState<Value | null>(null);
  const savePendingValue = useRef<(() => void) | null>(null);

  const commit = useCallback(() => {
    savePendingValue.current?.();
    savePendingValue.current = null;
    setPendingValue(null);
  }, []);

  // A layout effect is cleaned up before the screen's effect that closes the document.
  useLayoutEffect(() => {
    const subscription = AppState.addEventListener('change', commit);
    return () => {
      subscription.remove();
      commit();
    };
  }, [commit]);

  return {
    value: pendingValue ?? savedValue,
    change(value) {
      savePendingValue.current = () => save(value);
      setPendingValue(value);
    },
    commit,
  };
}
