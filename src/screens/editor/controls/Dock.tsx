import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { INPUT_METHODS } from '../../../model/draft';
import { useEditorState } from '../../../stores/editor/editorContext';
import { getDrawingKind } from '../../../stores/editor/editorState';
import { createThemedStyles } from '../../../theme/theme';
import { RADII, SHADOWS } from '../../../theme/tokens';
import {
  ACTION_ROW_HEIGHT,
  getBottomMargin,
  MAP_MARGIN,
  MAX_CONTROLS_WIDTH,
  ROW_GAP,
  TOOLBAR_PADDING,
} from '../layout';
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
    <View style={[styles.frame, { bottom: getBottomMargin(insets) }]}>
      <View style={styles.stack}>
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
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    position: 'absolute',
    left: MAP_MARGIN,
    right: MAP_MARGIN,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  stack: { width: '100%', maxWidth: MAX_CONTROLS_WIDTH, gap: ROW_GAP, pointerEvents: 'box-none' },
  actionRow: {
    minHeight: ACTION_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: ROW_GAP,
    pointerEvents: 'box-none',
  },
  toolbar: {
    gap: TOOLBAR_PADDING,
    padding: TOOLBAR_PADDING,
    borderRadius: RADII.input + TOOLBAR_PADDING,
    backgroundColor: colors.surface,
    ...SHADOWS.floating,
  },
}));
