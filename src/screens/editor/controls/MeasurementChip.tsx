import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { ActionMenu } from '../../../components/ActionMenu';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFormatter } from '../../../i18n/useFormatter';
import { getShapeQuantity, getUnitsOfKind } from '../../../model/quantity';
import type { ShapeKind } from '../../../model/shape';
import type { Unit } from '../../../model/units';
import { setChipUnit } from '../../../stores/editor/draftActions';
import { useEditor } from '../../../stores/editor/editorContext';
import { useSettings } from '../../../stores/settingsStore';
import { applyOpacity } from '../../../theme/color';
import { createThemedStyles, useTheme } from '../../../theme/theme';
import { RADII, SHADOWS, SPACING } from '../../../theme/tokens';
import { useChipSubject } from './useChipSubject';

/** A longer number would push the unit off a narrow screen. */
const MAX_LARGE_VALUE_LENGTH = 10;

const UnitPicker = memo(function UnitPicker({ kind, unit }: { kind: ShapeKind; unit: Unit }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const formatter = useFormatter();
  const editor = useEditor();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        accessibilityLabel={t('editor.changeUnit', { unit: formatter.getUnitName(unit) })}
        hitSlop={SPACING.sm}
        onPress={() => setIsOpen(true)}
        style={styles.unitButton}
      >
        <Text variant="bodyStrong" color="onOverlay" maxFontSizeMultiplier={1.3}>
          {formatter.getUnitSymbol(unit)}
        </Text>
        <ChevronDown size={16} color={colors.onOverlay} />
      </Touchable>
      {isOpen && (
        <ActionMenu
          title={t('editor.unit')}
          items={getUnitsOfKind(kind).map((option) => ({
            label: formatter.getUnitName(option),
            value: formatter.getUnitSymbol(option),
            isSelected: option === unit,
            onPress: () => setChipUnit(editor, kind, option),
          }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
});

export function MeasurementChip() {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const settings = useSettings((currentSettings) => currentSettings);
  const subject = useChipSubject();
  const quantity = subject && getShapeQuantity(subject, settings);

  const announcement =
    quantity && !subject.isLive
      ? t(`editor.measured.${subject.kind}`, { value: formatter.formatQuantity(quantity) })
      : null;
  useEffect(() => {
    if (announcement) {
      AccessibilityInfo.announceForAccessibility(announcement);
    }
  }, [announcement]);

  if (!quantity) {
    return null;
  }
  const value = formatter.formatValue(quantity);
  const perimeter = { baseValue: subject.lengthM, unit: settings.lengthUnit };
  return (
    <View testID="measurement-chip" style={styles.chip}>
      <View style={styles.valueRow}>
        <Text
          testID="chip-value"
          variant={value.length > MAX_LARGE_VALUE_LENGTH ? 'bodyStrong' : 'title'}
          color="onOverlay"
          style={styles.value}
        >
          {value}
        </Text>
        <UnitPicker kind={subject.kind} unit={quantity.unit} />
      </View>
      {subject.kind === 'polygon' && (
        <Text variant="caption" color="onOverlaySecondary" style={styles.perimeter}>
          {t('editor.perimeter', { value: formatter.formatQuantity(perimeter) })}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    maxWidth: '100%',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: 22,
    backgroundColor: colors.overlay,
    ...SHADOWS.floating,
  },
  valueRow: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 10 },
  value: { flexShrink: 1 },
  unitButton: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: applyOpacity(colors.onOverlay, 0.16),
  },
  perimeter: { fontVariant: ['tabular-nums'] },
}));
