import type { LucideIcon } from 'lucide-react-native';
import Crosshair from 'lucide-react-native/icons/crosshair';
import FileUp from 'lucide-react-native/icons/file-up';
import Maximize from 'lucide-react-native/icons/maximize';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFileActions } from '../../../components/useFileActions';
import { showFeatures } from '../../../stores/editor/cameraActions';
import { useEditor } from '../../../stores/editor/editorContext';
import { createThemedStyles, useTheme } from '../../../theme/theme';
import { RADII, SPACING } from '../../../theme/tokens';

interface ActionTileProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
}

function ActionTile({ icon: Icon, label, onPress }: ActionTileProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable accessibilityLabel={label} onPress={onPress} style={styles.tile}>
      <Icon size={18} color={colors.primary} />
      <Text variant="label" color="primary" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function ContentsActions({ onGoToCoordinates }: { onGoToCoordinates(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const editor = useEditor();
  const { projectId, shapes, markers } = editor.document;
  const { pickAndImportFile } = useFileActions();
  return (
    <View style={styles.row}>
      {shapes.size + markers.size > 0 && (
        <ActionTile
          icon={Maximize}
          label={t('editor.contents.showAll')}
          onPress={() => showFeatures(editor, shapes.values(), markers.values())}
        />
      )}
      <ActionTile icon={Crosshair} label={t('editor.goTo.title')} onPress={onGoToCoordinates} />
      <ActionTile
        icon={FileUp}
        label={t('library.importFile')}
        onPress={() => void pickAndImportFile(projectId)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.input,
    backgroundColor: colors.primaryContainer,
  },
  label: { textAlign: 'center' },
}));
