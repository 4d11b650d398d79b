import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '../../../components/Sheet';
import type { Marker } from '../../../model/marker';
import { SPACING } from '../../../theme/tokens';
import { FeatureList, useListSheetHeight } from './FeatureList';
import { SheetHeader, type EditorSheetProps } from './SheetHeader';

/** Lists markers that lie on top of each other. */
export function StackedMarkersSheet({
  markers,
  ...sheetProps
}: EditorSheetProps & { markers: Marker[] }) {
  const { t } = useTranslation();
  return (
    <Sheet height={useListSheetHeight()} {...sheetProps}>
      <View style={styles.header}>
        <SheetHeader
          title={t('common.markerCount', { count: markers.length })}
          onClose={sheetProps.onClose}
        />
      </View>
      <FeatureList features={markers} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.xl },
});
