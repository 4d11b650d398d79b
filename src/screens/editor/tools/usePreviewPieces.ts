import { useMemo } from 'react';
import { PALETTE } from '../../../model/palette';
import type { Shape } from '../../../model/shape';
import { useEditorState } from '../../../stores/editor/editorContext';

/** Red is left to the cut line. */
const PIECE_COLORS = [
  PALETTE.blue,
  PALETTE.yellow,
  PALETTE.green,
  PALETTE.pink,
  PALETTE.sky,
  PALETTE.orange,
  PALETTE.violet,
  PALETTE.teal,
  PALETTE.brown,
  PALETTE.black,
];

function colorPiece(piece: Shape, index: number): Shape {
  const color = PIECE_COLORS[index % PIECE_COLORS.length];
  return { ...piece, fillColor: color, strokeColor: color, opacity: 0.35, strokeWidth: 2 };
}

/** Returns what the land tool would leave. Several pieces get colours that tell them apart. */
export function usePreviewPieces(): Shape[] | undefined {
  const pieces = useEditorState((state) => state.toolResult?.pieces);
  return useMemo(() => (pieces && pieces.length > 1 ? pieces.map(colorPiece) : pieces), [pieces]);
}
