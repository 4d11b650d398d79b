import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHasOverlap } from '../../../components/map/useHasOverlap';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../i18n/useFormatter';
import { sumMeasurements } from '../../../model/projectSummary';
import { getSumUnit, type Quantity } from '../../../model/quantity';
import type { Shape } from '../../../model/shape';
import { useSettings } from '../../../stores/settingsStore';
import { createThemedStyles } from '../../../theme/theme';
import { RADII, SPACING } from '../../../theme/tokens';

/** A longer value does not fit half of a narrow screen in the heading's size. */
const MAX_LARGE_VALUE_LENGTH = 8;

interface SumCardProps {
  label: string;
  quantity: Quantity;
  remark?: string;
}

function SumCard({ label, quantity, remark }: SumCardProps) {
  const styles = useStyles();
  const value = useFormatter().formatQuantity(quantity);
  return (
    <View accessible style={styles.card}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant={value.length > MAX_LARGE_VALUE_LENGTH ? 'bodyStrong' : 'heading'}>
        {value}
      </Text>
      {remark !== undefined && (
        <Text variant="caption" color="onWarningContainer">
          {remark}
        </Text>
      )}
    </View>
  );
}

export function MeasurementSums({ shapes }: { shapes: Shape[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { areaUnit, lengthUnit } = useSettings((settings) => settings);
  const { areaSumM2, lengthSumM } = useMemo(() => sumMeasurements(shapes), [shapes]);
  const polygons = useMemo(() => shapes.filter(({ kind }) => kind === 'polygon'), [shapes]);
  const polylines = shapes.filter(({ kind }) => kind === 'polyline');
  const hasOverlap = useHasOverlap(polygons);
  return (
    <View style={styles.cards}>
      {areaSumM2 > 0 && (
        <SumCard
          label={t('features.sumOfAreas')}
          quantity={{ baseValue: areaSumM2, unit: getSumUnit(polygons, areaUnit) }}
          remark={hasOverlap ? t('features.someAreasOverlap') : undefined}
        />
      )}
      {lengthSumM > 0 && (
        <SumCard
          label={t('features.sumOfLengths')}
          quantity={{ baseValue: lengthSumM, unit: getSumUnit(polylines, lengthUnit) }}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cards: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.xs,
  },
  card: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADII.input,
    backgroundColor: colors.surfaceMuted,
  },
}));
