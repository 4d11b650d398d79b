import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Scene } from '../../editor/scene';
import type { CameraState } from './cameraController';
import type { Editor } from './editor';
import type { EditorState, GestureState } from './editorState';

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  const editor = useContext(EditorContext);
  if (!editor) {
    throw new Error('useEditor must be called inside EditorContext.');
  }
  return editor;
}

export function useEditorState<Selection>(selector: (state: EditorState) => Selection): Selection {
  return useStore(useEditor().store, selector);
}

export function useGestureState<Selection>(
  selector: (state: GestureState) => Selection,
): Selection {
  return useStore(useEditor().gestureStore, selector);
}

export function useCameraState<Selection>(selector: (state: CameraState) => Selection): Selection {
  return useStore(useEditor().camera.store, selector);
}

export function useScene(): Scene {
  return useStore(useEditor().scene.store);
}
