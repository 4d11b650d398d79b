import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { SPACING } from '../../theme/tokens';
import type { ExportTarget } from './useExportJob';

interface ExportActionsProps {
  isReady: boolean;
  /** Whether the gallery already has this very image. */
  isSaved: boolean;
  busyTarget: ExportTarget | null;
  onExport(target: ExportTarget): void;
}

export function ExportActions({ isReady, isSaved, busyTarget, onExport }: ExportActionsProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.actions}>
      <Button
        variant="tonal"
        icon={isSaved ? Check : Download}
        label={t(isSaved ? 'imageExport.saved' : 'imageExport.saveToGallery')}
        disabled={!isReady || isSaved || busyTarget === 'share'}
        isBusy={busyTarget === 'gallery'}
        onPress={() => onExport('gallery')}
        style={styles.saveButton}
      />
      <Button
        icon={Share}
        label={t('imageExport.share')}
        disabled={!isReady || busyTarget === 'gallery'}
        isBusy={busyTarget === 'share'}
        onPress={() => onExport('share')}
        style={styles.shareButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The buttons share a line while their labels fit.
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  saveButton: { flexGrow: 1, minWidth: '50%', maxWidth: '100%' },
  shareButton: { flexGrow: 1, minWidth: '30%', maxWidth: '100%' },
});
