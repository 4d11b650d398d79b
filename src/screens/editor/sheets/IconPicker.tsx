import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MarkerGlyph } from '../../../components/map/MarkerGlyph';
import { Touchable } from '../../../components/Touchable';
import { MARKER_ICONS, type MarkerIcon } from '../../../model/marker';
import { applyOpacity, getGlyphColor } from '../../../theme/color';
import { createThemedStyles, useTheme } from '../../../theme/theme';
import { RADII } from '../../../theme/tokens';

const CELL_PADDING = 3;

interface IconPickerProps {
  value: MarkerIcon;
  /** The background of the selected icon. */
  color: string;
  onChange(icon: MarkerIcon): void;
}

export function IconPicker({ value, color, onChange }: IconPickerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.grid}>
      {MARKER_ICONS.map((icon) => {
        const isSelected = icon === value;
        return (
          <Touchable
            key={icon}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={t(`features.icons.${icon}`)}
            onPress={() => onChange(icon)}
            style={styles.cell}
          >
            <View
              style={[styles.tile, isSelected && [styles.selected, { backgroundColor: color }]]}
            >
              <MarkerGlyph
                icon={icon}
                size={22}
                color={isSelected ? getGlyphColor(color) : colors.text}
              />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -CELL_PADDING },
  cell: { width: '16.66%', padding: CELL_PADDING },
  tile: {
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { borderWidth: 1, borderColor: applyOpacity(colors.text, 0.3) },
}));
