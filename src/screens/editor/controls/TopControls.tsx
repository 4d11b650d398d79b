import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../../components/Banner';
import { UnsavedChangesBanner } from '../../../components/UnsavedChangesBanner';
import { useIsOffline } from '../../../services/useIsOffline';
import { useEditor, useEditorState, useGestureState } from '../../../stores/editor/editorContext';
import { getShownCrossing } from '../../../stores/editor/editorState';
import { RADII, SHADOWS } from '../../../theme/tokens';
import { ROW_GAP } from '../layout';
import { ToolStatus } from '../tools/ToolStatus';
import { ControlStack } from './ControlStack';
import { MeasurementChip } from './MeasurementChip';
import { ModeHint } from './ModeHint';
import { TitleBar } from './TitleBar';
import { VertexActions } from './VertexActions';
import { WalkStatus } from './WalkStatus';

interface TopControlsProps {
  name: string;
  haveTilesFailed: boolean;
}

/** The title bar and the messages below it. Those without a control let touches through. */
export function TopControls({ name, haveTilesFailed }: TopControlsProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { document } = useEditor();
  const isOffline = useIsOffline();
  const tool = useEditorState((state) => state.tool);
  const hasCrossing = useEditorState((state) => getShownCrossing(state) !== null);
  const hasSelectedVertex = useEditorState((state) => state.selectedVertex !== null);
  const isDraggingVertex = useGestureState((state) => state.draggedVertex !== null);
  // These take the title bar's place, so that they do not cover the shape being worked on.
  const showsTitleBar = !tool && !hasSelectedVertex && !isDraggingVertex;
  return (
    <ControlStack offset={{ top: insets.top + ROW_GAP }}>
      {showsTitleBar && <TitleBar name={name} />}
      <VertexActions />
      <UnsavedChangesBanner />
      {document.unreadableRecordCount > 0 && <Notice message={t('editor.damagedRecords')} />}
      {(isOffline || haveTilesFailed) && <Notice icon={WifiOff} message={t('editor.offline')} />}
      {tool ? <ToolStatus tool={tool} /> : <MeasurementChip />}
      {hasCrossing && <Notice message={t('editor.notices.shapeCrossesItself')} />}
      <WalkStatus />
      <ModeHint />
    </ControlStack>
  );
}

function Notice(props: Parameters<typeof Banner>[0]) {
  return (
    <View style={styles.notice}>
      <Banner {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    maxWidth: '100%',
    borderRadius: RADII.card,
    pointerEvents: 'none',
    ...SHADOWS.floating,
  },
});
