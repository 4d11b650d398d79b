import type { VertexAddress } from '../../editor/handles';
import type { LandTool, LandToolResult } from '../../editor/landTools';
import type { Stroke } from '../../editor/stroke';
import type { Bounds, LatLng, Point } from '../../geometry/types';
import type { Draft, DraftSegment, InputMethod } from '../../model/draft';
import type { Marker } from '../../model/marker';
import type { Shape, ShapeGeometry, ShapeKind, ShapeMeasurement } from '../../model/shape';
import type { Unit } from '../../model/units';
import type { LocationFix } from '../../services/location';

export const EDITOR_MODES = ['pan', 'polygon', 'polyline', 'marker', 'select'] as const;

export type EditorMode = (typeof EDITOR_MODES)[number];

/** The open sheet. A shape or marker is selected exactly while its sheet is open. */
export type EditorSheet =
  | { type: 'shape'; shape: Shape }
  | { type: 'marker'; marker: Marker }
  | { type: 'stackedMarkers'; markers: Marker[] }
  | { type: 'contents' };

/** What to bring into view once the height of the sheet is known. */
export interface CameraFocus {
  bounds: Bounds;
  shouldZoomIn: boolean;
}

export interface DraftState {
  /** The project's draft or, while a land tool is active, the ring or line drawn for it. */
  draft: Draft | null;
  /** What `draft` saves as. Null while it has too few points. */
  draftShape: (ShapeGeometry & ShapeMeasurement) | null;
  draftCrossing: LatLng | null;
  toolResult: LandToolResult | null;
}

export interface EditorState extends DraftState {
  mode: EditorMode;
  inputMethod: InputMethod;
  tool: LandTool | null;
  /** Whether the map was touched since the mode or the input method changed. */
  isHintDismissed: boolean;

  /** Input that waits for the user to choose between the draft and a new shape. */
  detachedSegment: DraftSegment | null;
  draftUnits: Record<ShapeKind, Unit | null>;
  /** The shape whose measurement the chip shows after Done. */
  savedShape: Shape | null;

  sheet: EditorSheet | null;
  focus: CameraFocus | null;
  selectedVertex: VertexAddress | null;
  /** The typed coordinates, marked on the map until the next edit. */
  searchedPosition: LatLng | null;

  canUndo: boolean;
  canRedo: boolean;

  walkStatus: 'idle' | 'recording' | 'paused';
  /** The time of the last usable fix while recording. Null after an interruption. */
  lastTrackedAtMs: number | null;
  locationFix: LocationFix | null;
  isLocating: boolean;
  /** Whether `locationFix` should follow the device. */
  isFollowingLocation: boolean;
}

/** Changes on every touch sample, so it has its own store with few subscribers. */
export interface GestureState {
  stroke: Stroke | null;
  sampleCount: number;
  /** The selected feature as it looks during a drag, before the edit is applied. */
  previewShape: Shape | null;
  previewMarker: Marker | null;
  draggedVertex: Point | null;
}

export const IDLE_GESTURE_STATE: GestureState = {
  stroke: null,
  sampleCount: 0,
  previewShape: null,
  previewMarker: null,
  draggedVertex: null,
};

/** Returns the kind of path that input adds to, or null outside the drawing modes. */
export function getDrawingKind({ mode, tool }: EditorState): ShapeKind | null {
  if (tool) {
    return tool.type === 'cutOut' ? 'polygon' : 'polyline';
  }
  return mode === 'polygon' || mode === 'polyline' ? mode : null;
}

/** Hides a swipe that only gave a split its direction, because it would read as the cut. */
export function getShownDraft({ draft, tool, toolResult }: EditorState): Draft | null {
  return tool?.type === 'split' && tool.method !== 'line' && toolResult?.pieces ? null : draft;
}

/** A walk's closing edge runs along its first side, so its crossings mean nothing until it ends. */
export function getShownCrossing({ draftCrossing, walkStatus, sheet }: EditorState): LatLng | null {
  return walkStatus === 'recording' || sheet ? null : draftCrossing;
}

export function getSelectedShape({ sheet }: EditorState): Shape | null {
  return sheet?.type === 'shape' ? sheet.shape : null;
}

export function getSelectedMarker({ sheet }: EditorState): Marker | null {
  return sheet?.type === 'marker' ? sheet.marker : null;
}

export function getSelectedId(state: EditorState): string | null {
  return (getSelectedShape(state) ?? getSelectedMarker(state))?.id ?? null;
}
