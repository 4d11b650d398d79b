import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { Shape } from '../../../model/shape';
import { createThemedStyles } from '../../../theme/theme';
import { SIZES, SPACING } from '../../../theme/tokens';

const POLYLINE_TABS = ['stroke', 'tools', 'note'] as const;
const POLYGON_TABS = ['fill', ...POLYLINE_TABS] as const;

const MIN_WIDTH_FOR_SWATCHES = 375;

export type ShapeTab = (typeof POLYGON_TABS)[number];

interface ShapeTabsProps {
  shape: Shape;
  tab: ShapeTab;
  onChange(tab: ShapeTab): void;
}

export function ShapeTabs({ shape, tab: currentTab, onChange }: ShapeTabsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasSwatches = useWindowDimensions().width >= MIN_WIDTH_FOR_SWATCHES;
  const isPolygon = shape.kind === 'polygon';
  return (
    <ScrollView
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.tabs}
    >
      {(isPolygon ? POLYGON_TABS : POLYLINE_TABS).map((tab) => {
        const isSelected = tab === currentTab;
        const label = t(`editor.tabs.${tab === 'stroke' && !isPolygon ? 'line' : tab}`);
        return (
          <Touchable
            key={tab}
            role="tab"
            aria-selected={isSelected}
            accessibilityLabel={label}
            onPress={() => onChange(tab)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            {hasSwatches && tab === 'fill' && (
              <View style={[styles.swatch, { backgroundColor: shape.fillColor }]} />
            )}
            {hasSwatches && tab === 'stroke' && (
              <View style={[styles.swatch, styles.outline, { borderColor: shape.strokeColor }]} />
            )}
            <Text variant="control" color={isSelected ? 'text' : 'textSecondary'}>
              {label}
            </Text>
            {tab === 'note' && shape.note !== '' && <View style={styles.noteIndicator} />}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexGrow: 0, marginTop: -SPACING.xs, borderBottomWidth: 1, borderColor: colors.border },
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.xs,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selectedTab: { borderColor: colors.primary },
  swatch: { width: 14, height: 14, borderRadius: 4, boxShadow: `0 0 0 1px ${colors.border}` },
  outline: { borderWidth: 3 },
  noteIndicator: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.primary },
}));
