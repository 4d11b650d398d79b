import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import List from 'lucide-react-native/icons/list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useEditor, useEditorState } from '../../../stores/editor/editorContext';
import { getSelectedId } from '../../../stores/editor/editorState';
import { openSheet } from '../../../stores/editor/selectionActions';
import { createThemedStyles, useTheme } from '../../../theme/theme';
import { RADII, SHADOWS, SPACING } from '../../../theme/tokens';
import { ROW_GAP, TITLE_BAR_HEIGHT } from '../layout';
import { ExportButton } from './ExportButton';
import { HistoryControls } from './HistoryControls';

export function TitleBar({ name }: { name: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const editor = useEditor();
  // The dock is covered while a feature is selected, and on the map the buttons would hide handles.
  const showsHistory = useEditorState(
    (state) => getSelectedId(state) !== null && (state.canUndo || state.canRedo),
  );

  return (
    <View style={styles.bar}>
      <IconButton
        icon={ChevronLeft}
        variant="floating"
        accessibilityLabel={t('common.back')}
        onPress={navigation.goBack}
      />
      <Touchable
        accessibilityLabel={t('editor.openContents', { name })}
        onPress={() => openSheet(editor, { type: 'contents' })}
        style={styles.title}
        pressedStyle={styles.pressedTitle}
      >
        <Text
          variant="bodyStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.name}
        >
          {name}
        </Text>
        <List size={20} color={colors.textSecondary} />
      </Touchable>
      {showsHistory ? <HistoryControls /> : <ExportButton />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { alignSelf: 'stretch', flexDirection: 'row', gap: ROW_GAP, pointerEvents: 'box-none' },
  title: {
    flex: 1,
    height: TITLE_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    ...SHADOWS.floating,
  },
  pressedTitle: { backgroundColor: colors.surfaceMuted },
  name: { flex: 1 },
}));
