import type { MarkerIcon } from '../../model/marker';
import { createGlyphLayer } from '../../theme/mapFeatures/glyph';
import { SvgDrawing } from './SvgDrawing';

interface MarkerGlyphProps {
  icon: MarkerIcon;
  color: string;
  size: number;
}

export function MarkerGlyph({ icon, color, size }: MarkerGlyphProps) {
  const layer = createGlyphLayer(icon, color, { x: size / 2, y: size / 2 }, size);
  return <SvgDrawing drawing={{ size: { width: size, height: size }, layers: [layer] }} />;
}
