import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { useAndroidBack } from '../../../components/useAndroidBack';
import { TOOL_INPUT_METHODS, type LandTool } from '../../../editor/landTools';
import { completeDraft, undoDraft } from '../../../stores/editor/draftActions';
import { useEditor, useEditorState } from '../../../stores/editor/editorContext';
import { endTool } from '../../../stores/editor/toolActions';
import { createThemedStyles } from '../../../theme/theme';
import { RADII, SHADOWS, SIZES, SPACING } from '../../../theme/tokens';
import { InputMethodControl } from '../controls/InputMethodControl';
import { ACTION_ROW_HEIGHT, getBottomMargin } from '../layout';
import { SheetHeader } from '../sheets/SheetHeader';
import { SplitControls } from './SplitControls';

interface ToolPanelProps {
  tool: LandTool;
  onHeightChange(height: number): void;
}

/** Replaces the toolbar during a cut-out or split. Its height does not change while drawing. */
export function ToolPanel({ tool, onHeightChange }: ToolPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const editor = useEditor();
  const hasDraft = useEditorState((state) => state.draft !== null);
  const hasPieces = useEditorState((state) => state.toolResult?.pieces !== undefined);

  useAndroidBack(() => endTool(editor));

  return (
    <View
      testID="tool-panel"
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      style={[styles.panel, { paddingBottom: getBottomMargin(insets) }]}
    >
      <SheetHeader title={t(`editor.tools.${tool.type}`)} onClose={() => endTool(editor)} />
      {tool.type === 'split' ? (
        <SplitControls tool={tool} />
      ) : (
        <InputMethodControl methods={TOOL_INPUT_METHODS} />
      )}
      <View style={styles.actions}>
        <IconButton
          icon={Undo2}
          variant="muted"
          accessibilityLabel={t('common.undo')}
          disabled={!hasDraft}
          onPress={() => undoDraft(editor)}
        />
        <Button
          icon={Check}
          label={t('common.done')}
          disabled={!hasPieces}
          onPress={() => completeDraft(editor)}
          style={styles.confirm}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.readableWidth,
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.xl,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
    ...SHADOWS.sheet,
  },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.xs },
  confirm: { flex: 1, minHeight: ACTION_ROW_HEIGHT },
}));
