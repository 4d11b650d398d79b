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
  const [isResponding, setIsResponding] = useState(false);
  // Marker mode needs the finger's own position, which the map does not report over a label.
  const needsAllTouches = useEditorState(
    (state) => getDrawingKind(state) !== null || state.mode === 'marker',
  );

  function updateTouches({ nativeEvent }: GestureResponderEvent): void {
    recognizer.updateTouches(
      nativeEvent.touches.map(({ pageX, pageY }) => ({ x: pageX, y: pageY })),
    );
  }

  /** Also cancels a gesture that the system took, or whose last touch was never delivered. */
  function setResponding(value: boolean): void {
    recognizer.cancel();
    setIsResponding(value);
  }

  // During a drag of a handle, a second finger must not reach the native map.
  const passesTouches = isMapUsable && !needsAllTouches && !isResponding;
  return (
    <View
      testID="touch-overlay"
      style={[styles.overlay, passesTouches && styles.passThrough]}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={() => setResponding(true)}
      onResponderStart={updateTouches}
      onResponderMove={updateTouches}
      // A touch that the system cancels also ends here, before it is reported as terminated.
      onResponderEnd={(event) => event.nativeEvent.touches.length > 0 && updateTouches(event)}
      onResponderRelease={() => {
        recognizer.updateTouches([]);
        setResponding(false);
      }}
      onResponderTerminate={() => setResponding(false)}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0 },
  passThrough: { pointerEvents: 'box-none' },
});
