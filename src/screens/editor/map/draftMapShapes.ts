import { getDraftEnd, getDraftGaps, getDraftStart, splitDraftAtGaps } from '../../../editor/draft';
import { densifyPath } from '../../../geometry/densify';
import type { LatLng } from '../../../geometry/types';
import type { Draft } from '../../../model/draft';
import { createId } from '../../../model/id';
import { PALETTE } from '../../../model/palette';
import type { ShapeGeometry, ShapeKind, ShapeStyle } from '../../../model/shape';
import type { MapShape } from '../../../services/map';
import { useEditorState } from '../../../stores/editor/editorContext';
import { useSettings } from '../../../stores/settingsStore';
import { getShapePaint } from '../../../theme/mapFeatures/shapePaint';

const TOOL_STYLE: ShapeStyle = {
  fillColor: PALETTE.red,
  strokeColor: PALETTE.red,
  opacity: 0.12,
  strokeWidth: 3,
};

/** Returns the style that the draft will be saved with, or that of a land tool's cut. */
export function useDraftStyle(kind: ShapeKind): ShapeStyle {
  const isToolActive = useEditorState((state) => state.tool !== null);
  return useSettings((settings) => (isToolActive ? TOOL_STYLE : settings.shapeStyles[kind]));
}

/** Draws what was traced solid, and the stretches that the app fills in dashed. */
export function createDraftMapShapes(
  draft: Draft,
  draftShape: ShapeGeometry | null,
  style: ShapeStyle,
): MapShape[] {
  const paint = getShapePaint({ ...style, kind: 'polygon' });
  const createPart = (kind: ShapeKind, points: LatLng[]): MapShape => ({
    ...paint,
    key: `draft:${createId()}`,
    kind,
    points: densifyPath(points, kind === 'polygon'),
    holes: [],
  });

  const isPolygon = draftShape?.kind === 'polygon';
  const gaps = getDraftGaps(draft);
  const solidPaths = splitDraftAtGaps(draft);
  const dashedPaths = isPolygon ? [...gaps, [getDraftEnd(draft), getDraftStart(draft)]] : gaps;
  return [
    ...(isPolygon ? [{ ...createPart('polygon', draftShape.points), strokeWidth: 0 }] : []),
    ...solidPaths.filter((path) => path.length > 1).map((path) => createPart('polyline', path)),
    ...dashedPaths.map((path) => ({ ...createPart('polyline', path), isDashed: true })),
  ];
}
