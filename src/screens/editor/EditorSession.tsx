import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { computeFeatureBounds } from '../../editor/featureBounds';
import { fitCameraToBounds, getUnpaddedCamera } from '../../geometry/camera';
import type { Camera } from '../../geometry/types';
import { createViewport, type MapFrame } from '../../geometry/viewport';
import { WORLD_CAMERA, type Project } from '../../model/project';
import type { ProjectDocument } from '../../model/projectDocument';
import { useServices } from '../../services/services';
import { createEditor } from '../../stores/editor/createEditor';
import { EditorContext } from '../../stores/editor/editorContext';
import { locateNewProject } from '../../stores/editor/locationActions';
import { useLibraryActions } from '../../stores/libraryStore';
import { useSettingsStore, useUpdateSettings } from '../../stores/settingsStore';
import { EditorLayout } from './EditorLayout';
import { createMapPadding, getDockHeight } from './layout';
import { useNotices } from './useNotices';

const CAMERA_ANIMATION_MS = 250;

interface EditorSessionProps {
  project: Project;
  document: ProjectDocument;
}

/** Returns the stored camera, or else one that fits the features. Null for a new project. */
function getOpeningCamera(
  { project, document }: EditorSessionProps,
  frame: MapFrame,
): Camera | null {
  const { lat, lng, zoom } = project.camera;
  if (lat !== WORLD_CAMERA.lat || lng !== WORLD_CAMERA.lng || zoom !== WORLD_CAMERA.zoom) {
    return project.camera;
  }
  const bounds = computeFeatureBounds(document.shapes.values(), document.markers.values());
  return bounds && getUnpaddedCamera(createViewport(fitCameraToBounds(bounds, frame), frame));
}

/** Creates the editor for an open project and connects it to the rest of the app. */
export function EditorSession(props: EditorSessionProps) {
  const { project, document } = props;
  const { location } = useServices();
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const settingsStore = useSettingsStore();
  const updateSettings = useUpdateSettings();
  const { setProjectView } = useLibraryActions();
  const { notify, dialog } = useNotices();

  const [{ editor, isNewProject }] = useState(() => {
    const padding = createMapPadding(insets, getDockHeight(insets, false));
    const frame = { width, height, padding };
    const camera = getOpeningCamera(props, frame);
    const dependencies = {
      document,
      location,
      getSettings: settingsStore.getState,
      updateSettings,
      notify,
      saveCamera: (camera: Camera) => setProjectView(project.id, { camera }),
      animationDurationMs: isMotionReduced ? 0 : CAMERA_ANIMATION_MS,
    };
    return {
      editor: createEditor(dependencies, camera ?? WORLD_CAMERA, frame),
      isNewProject: camera === null,
    };
  });

  useEffect(() => {
    if (isNewProject) {
      void locateNewProject(editor);
    }
    return editor.dispose;
  }, [editor, isNewProject]);

  return (
    <EditorContext value={editor}>
      <EditorLayout projectId={project.id} name={project.name} mapType={project.mapType} />
      {dialog}
    </EditorContext>
  );
}
