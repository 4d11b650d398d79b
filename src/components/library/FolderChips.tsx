import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Folder } from '../../model/project';
import { createThemedStyles } from '../../theme/theme';
import { RADII, SIZES, SPACING } from '../../theme/tokens';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface FolderChipsProps {
  folders: Folder[];
  /** Null is the top level. */
  folderId: string | null;
  onChange(folderId: string | null): void;
}

export function FolderChips({ folders, folderId, onChange }: FolderChipsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="captionStrong" color="textSecondary">
        {t('library.folder')}
      </Text>
      <View role="radiogroup" accessibilityLabel={t('library.folder')} style={styles.chips}>
        {[{ id: null, name: t('library.noFolder') }, ...folders].map(({ id, name }) => (
          <Touchable
            key={id ?? ''}
            role="radio"
            aria-checked={id === folderId}
            accessibilityLabel={name}
            onPress={() => onChange(id)}
            style={styles.target}
          >
            <View style={[styles.chip, id === folderId && styles.selectedChip]}>
              <Text
                variant="control"
                color={id === folderId ? 'surface' : 'text'}
                numberOfLines={1}
              >
                {name}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 2 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  target: {
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    paddingVertical: 3,
    justifyContent: 'center',
  },
  chip: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 9,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceMuted,
  },
  selectedChip: { backgroundColor: colors.text },
}));
