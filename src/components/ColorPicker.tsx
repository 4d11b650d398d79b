import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { PALETTE, type PaletteColorName } from '../model/palette';
import { applyOpacity, getGlyphColor } from '../theme/color';
import { createThemedStyles } from '../theme/theme';
import { RADII, SIZES, SPACING } from '../theme/tokens';
import { Touchable } from './Touchable';

interface ColorPickerProps {
  /** `#RRGGBB`. A color outside the palette selects no swatch. */
  value: string;
  onChange(color: string): void;
  layout: 'row' | 'grid';
}

const COLOR_NAMES = Object.keys(PALETTE) as PaletteColorName[];

/** Returns the cell width at which the row ends in half a swatch, which shows that it scrolls. */
function computeRowCellWidth(windowWidth: number): number {
  const visibleWidth = Math.min(windowWidth, SIZES.readableWidth) - SPACING.lg;
  const wholeCellCount = Math.floor(visibleWidth / SIZES.touchTarget - 0.5);
  return visibleWidth / (wholeCellCount + 0.5);
}

export function ColorPicker({ value, onChange, layout }: ColorPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const rowCellWidth = computeRowCellWidth(useWindowDimensions().width);

  const swatches = COLOR_NAMES.map((name) => {
    const color = PALETTE[name];
    const isSelected = color === value.toUpperCase();
    const isNeutral = name === 'white' || name === 'black';
    return (
      <Touchable
        key={name}
        role="radio"
        aria-checked={isSelected}
        accessibilityLabel={t(`common.colors.${name}`)}
        onPress={() => onChange(color)}
        style={[styles.target, layout === 'grid' ? styles.gridCell : { width: rowCellWidth }]}
      >
        <View
          style={[
            styles.ring,
            isSelected && (isNeutral ? styles.neutralRing : { borderColor: color }),
          ]}
        >
          <View style={[styles.swatch, { backgroundColor: color }]}>
            {isSelected && <Check size={18} strokeWidth={2.5} color={getGlyphColor(color)} />}
          </View>
        </View>
      </Touchable>
    );
  });

  return layout === 'grid' ? (
    <View role="radiogroup" style={styles.grid}>
      {swatches}
    </View>
  ) : (
    <ScrollView
      role="radiogroup"
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {swatches}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  gridCell: { width: '16.66%' },
  // The row extends over a sheet's margins, so that it is cut off at the sheet's edge.
  row: { flexGrow: 0, marginHorizontal: -SPACING.xl },
  rowContent: { paddingHorizontal: SPACING.lg },
  target: {
    minWidth: SIZES.touchTarget,
    height: SIZES.touchTarget + 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADII.pill },
  neutralRing: { borderColor: colors.textSecondary },
  swatch: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: applyOpacity(colors.text, 0.16),
  },
}));
