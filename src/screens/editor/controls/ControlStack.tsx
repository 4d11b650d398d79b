import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAP_MARGIN, ROW_GAP } from '../layout';

const MAX_WIDTH = 480;

interface ControlStackProps {
  /** The distance in dp from the screen's top or bottom edge. */
  offset: { top: number } | { bottom: number };
  children: ReactNode;
}

/** A centred column of controls over the map. Touches between them reach the map. */
export function ControlStack({ offset, children }: ControlStackProps) {
  return (
    <View style={[styles.frame, offset]}>
      <View style={styles.stack}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: MAP_MARGIN,
    right: MAP_MARGIN,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  stack: {
    width: '100%',
    maxWidth: MAX_WIDTH,
    alignItems: 'center',
    gap: ROW_GAP,
    pointerEvents: 'box-none',
  },
});
