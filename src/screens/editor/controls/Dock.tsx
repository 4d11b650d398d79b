import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { INPUT_METHODS } from '../../../model/draft';
import { useEditorState } from '../../../stores/editor/editorContext';
import { getDrawingKind } from '../../../stores/editor/editorState';
import { createThemedStyles } from '../../../theme/theme';
import { RADII, SHADOWS } from '../../../theme/tokens';
import { ACTION_ROW_HEIGHT, getBottomMargin, ROW_GAP, TOOLBAR_PADDING } from '../layout';
import { ControlStack } from './ControlStack';
import { DraftActions, EditButton, WalkButton } from './DraftActions';
import { HistoryControls } from './HistoryControls';
import { InputMethodControl } from './InputMethodControl';
import { ModeToolbar } from './ModeToolbar';

/** The toolbar and the rows above it. `getDockHeight` must agree with this layout. */
export function Dock() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const draft = useEditorState((state) => state.draft);
  const savedShape = useEditorState((state) => state.savedShape);
  const isDrawingMode = useEditorState((state) => getDrawingKind(state) !== null);
  const isWalking = useEditorState(
    (state) =>
      state.walkStatus === 'recording' || (isDrawingMode && state.inputMethod === 'gpsTrack'),
  );
  return (
    <ControlStack offset={{ bottom: getBottomMargin(insets) }}>
      <View style={styles.actionRow}>
        {draft ? (
          <DraftActions draft={draft} isWalking={isWalking} />
        ) : (
          <>
            <HistoryControls />
            {isWalking && <WalkButton />}
            {savedShape && <EditButton shape={savedShape} />}
          </>
        )}
      </View>
      <View style={styles.toolbar}>
        {isDrawingMode && <InputMethodControl methods={INPUT_METHODS} />}
        <ModeToolbar />
      </View>
    </ControlStack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  actionRow: {
    alignSelf: 'stretch',
    minHeight: ACTION_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: ROW_GAP,
    pointerEvents: 'box-none',
  },
  toolbar: {
    alignSelf: 'stretch',
    gap: TOOLBAR_PADDING,
    padding: TOOLBAR_PADDING,
    borderRadius: RADII.input + TOOLBAR_PADDING,
    backgroundColor: colors.surface,
    ...SHADOWS.floating,
  },
}));
