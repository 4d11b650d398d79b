import CircleDot from 'lucide-react-native/icons/circle-dot';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { POINT_DIAMETERS, type PointSize } from '../../model/settings';
import { useSettings, useUpdateSettings } from '../../stores/settingsStore';
import { createThemedStyles } from '../../theme/theme';
import { RADII, SPACING } from '../../theme/tokens';

/** Each icon is a handle at its real size. */
const POINT_SIZE_OPTIONS = (Object.keys(POINT_DIAMETERS) as PointSize[]).map((value) => ({
  value,
  icon: () => <HandleSample diameter={POINT_DIAMETERS[value]} />,
}));

export function PointSizeSetting() {
  const { t } = useTranslation();
  const styles = useStyles();
  const pointSize = useSettings((settings) => settings.pointSize);
  const updateSettings = useUpdateSettings();
  return (
    <>
      <ListRow icon={CircleDot} title={t('settings.pointSize')} />
      <View style={styles.control}>
        <SegmentedControl
          accessibilityLabel={t('settings.pointSize')}
          options={POINT_SIZE_OPTIONS.map((option) => ({
            ...option,
            label: t(`settings.pointSizes.${option.value}`),
          }))}
          value={pointSize}
          onChange={(value) => updateSettings({ pointSize: value })}
        />
      </View>
    </>
  );
}

function HandleSample({ diameter }: { diameter: number }) {
  const styles = useStyles();
  // Equal heights keep the labels in line when they wrap below the samples.
  const marginVertical = (POINT_DIAMETERS.large - diameter) / 2;
  return <View style={[styles.handle, { width: diameter, height: diameter, marginVertical }]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  control: { paddingHorizontal: 14, paddingBottom: SPACING.md },
  handle: { borderWidth: 2, borderColor: colors.primary, borderRadius: RADII.pill },
}));
