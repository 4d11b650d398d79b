import type { MarkerStyle } from '../../model/marker';
import { createPinDrawing, getPinSize } from '../../theme/mapFeatures/pin';
import { SvgDrawing } from './SvgDrawing';

interface MarkerPinProps extends MarkerStyle {
  isSelected?: boolean;
}

export function MarkerPin({ color, icon, isSelected = false }: MarkerPinProps) {
  return <SvgDrawing drawing={createPinDrawing({ color, icon })} size={getPinSize(isSelected)} />;
}
