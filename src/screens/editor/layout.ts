import type { EdgeInsets } from 'react-native-safe-area-context';
import type { MapPadding } from '../../geometry/viewport';
import { SIZES, SPACING } from '../../theme/tokens';

/** Between the screen's edge and the controls over the map. */
export const MAP_MARGIN = SPACING.md;
export const ROW_GAP = SPACING.sm;

export const TITLE_BAR_HEIGHT = 46;
export const TOOLBAR_PADDING = 6;
export const MODE_ROW_HEIGHT = 54;
export const ACTION_ROW_HEIGHT = 48;
const INPUT_METHOD_ROW_HEIGHT = SIZES.touchTarget;

/** Kept free at the bottom left of the padded map for the provider's logo. */
export const LOGO_HEIGHT = 30;

export function getBottomMargin(insets: EdgeInsets): number {
  return Math.max(insets.bottom, MAP_MARGIN);
}

/** The dock has a fixed height in each mode, so that the map's padding is constant in a stroke. */
export function getDockHeight(insets: EdgeInsets, isDrawingMode: boolean): number {
  const inputMethodHeight = isDrawingMode ? INPUT_METHOD_ROW_HEIGHT + TOOLBAR_PADDING : 0;
  const toolbarHeight = MODE_ROW_HEIGHT + inputMethodHeight + 2 * TOOLBAR_PADDING;
  return getBottomMargin(insets) + toolbarHeight + ROW_GAP + ACTION_ROW_HEIGHT;
}

export function createMapPadding(insets: EdgeInsets, bottomPanelHeight: number): MapPadding {
  return { top: insets.top + ROW_GAP + TITLE_BAR_HEIGHT, bottom: Math.round(bottomPanelHeight) };
}
