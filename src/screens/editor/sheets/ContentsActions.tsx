import type { LucideIcon } from 'lucide-react-native';
import Crosshair from 'lucide-react-native/icons/crosshair';
import FileUp from 'lucide-react-native/icons/file-up';
import Maximize from 'lucide-react-native/icons/maximize';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFileActions } from '../../../components/useFileActions';
import { showFeatures } from '../../../stores/editor/cameraActions';
import { useEditor } from '../../../stores/editor/editorContext';
import { createThemedStyles, useTheme } from '../../../theme/theme';
import { RADII, SPACING } from '../../../theme/tokens';
import { GoToCoordinatesDialog } from './GoToCoordinatesDialog';

interface ActionChipProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
}

function ActionChip({ icon: Icon, label, onPress }: ActionChipProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable accessibilityLabel={label} onPress={onPress} style={styles.target}>
      <View style={styles.chip}>
        <Icon size={16} color={colors.primary} />
        <Text variant="control" color="primary">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export function ContentsActions({ isProjectEmpty }: { isProjectEmpty: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const editor = useEditor();
  const { projectId, shapes, markers } = editor.document;
  const { pickAndImportFile } = useFileActions();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.row}
        contentContainerStyle={styles.chips}
      >
        {!isProjectEmpty && (
          <ActionChip
            icon={Maximize}
            label={t('editor.contents.showAll')}
            onPress={() => showFeatures(editor, shapes.values(), markers.values())}
          />
        )}
        <ActionChip
          icon={Crosshair}
          label={t('editor.goTo.title')}
          onPress={() => setIsDialogOpen(true)}
        />
        <ActionChip
          icon={FileUp}
          label={t('library.importFile')}
          onPress={() => void pickAndImportFile(projectId)}
        />
      </ScrollView>
      {isDialogOpen && <GoToCoordinatesDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.xs },
  target: { paddingVertical: SPACING.xs },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
