import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { createTouchRecognizer } from '../../../editor/touchRecognizer';
import { useEditor, useEditorState } from '../../../stores/editor/editorContext';
import { getDrawingKind } from '../../../stores/editor/editorState';
import { createTouchDelegate } from '../../../stores/editor/touchDelegate';

interface TouchOverlayProps {
  isMapUsable: boolean;
  /** Views that take touches even while the native map gets the others. */
  children: ReactNode;
}

export function TouchOverlay({ isMapUsable, children }: TouchOverlayProps) {
  const editor = useEditor();
  const [recognizer] = useState(() => createTouchRecognizer(createTouchDelegate(editor)));
  // Marker mode needs the finger's own position, which the map does not report over a label.
  const needsAllTouches = useEditorState(
    (state) => getDrawingKind(state) !== null || state.mode === 'marker',
  );

  function updateTouches({ nativeEvent }: GestureResponderEvent): void {
    recognizer.updateTouches(
      nativeEvent.touches.map(({ pageX, pageY }) => ({ x: pageX, y: pageY })),
    );
  }

  return (
    <View
      testID="touch-overlay"
      style={[styles.overlay, isMapUsable && !needsAllTouches && styles.passThrough]}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      // Ends a gesture whose last touch was never delivered.
      onResponderGrant={recognizer.cancel}
      onResponderStart={updateTouches}
      onResponderMove={updateTouches}
      onResponderEnd={updateTouches}
      onResponderRelease={() => recognizer.updateTouches([])}
      onResponderTerminate={recognizer.cancel}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0 },
  passThrough: { pointerEvents: 'box-none' },
});
