import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLibrary } from '../../stores/libraryStore';
import { useSaveStatus } from '../../stores/saveStatusStore';
import { SPACING } from '../../theme/tokens';
import { Banner } from '../Banner';
import { UnsavedChangesBanner } from '../UnsavedChangesBanner';

export function LibraryWarnings() {
  const { t } = useTranslation();
  const hasUnsavedChanges = useSaveStatus((status) => status.hasUnsavedChanges);
  const unreadableRecordCount = useLibrary((library) => library.unreadableRecordCount);
  const [isDamageAcknowledged, setIsDamageAcknowledged] = useState(false);
  const showsDamage = unreadableRecordCount > 0 && !isDamageAcknowledged;

  return (
    <View style={(hasUnsavedChanges || showsDamage) && styles.warnings}>
      <UnsavedChangesBanner />
      {showsDamage && (
        <Banner
          message={t('library.damagedRecords', { count: unreadableRecordCount })}
          action={{ label: t('common.ok'), onPress: () => setIsDamageAcknowledged(true) }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  warnings: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
