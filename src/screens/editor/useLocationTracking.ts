import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../services/services';
import { useEditor, useEditorState } from '../../stores/editor/editorContext';
import { handleLocationFix, interruptWalk } from '../../stores/editor/walkActions';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Follows the device while a walk records or the position is shown, in the foreground only. */
export function useLocationTracking(): void {
  const editor = useEditor();
  const { location, system } = useServices();
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );
  const isRecording = useEditorState((state) => state.walkStatus === 'recording');
  const isFollowing = useEditorState((state) => state.isFollowingLocation);
  const shouldWatch = isInForeground && (isRecording || (isFollowing && isFocused));

  useEffect(() => {
    if (!shouldWatch) {
      return;
    }
    const unsubscribe = location.watchFixes((fix) => handleLocationFix(editor, fix));
    return () => {
      unsubscribe();
      interruptWalk(editor);
    };
  }, [editor, location, shouldWatch]);

  useEffect(() => {
    if (!isRecording) {
      return;
    }
    system.setKeepAwake(true);
    return () => system.setKeepAwake(false);
  }, [system, isRecording]);
}
