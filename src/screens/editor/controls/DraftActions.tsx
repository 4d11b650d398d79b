import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { hasSeveralSteps } from '../../../editor/draft';
import type { Draft } from '../../../model/draft';
import type { Shape } from '../../../model/shape';
import { completeDraft, discardDraft, undoDraft } from '../../../stores/editor/draftActions';
import { useEditor, useEditorState } from '../../../stores/editor/editorContext';
import { selectShape } from '../../../stores/editor/selectionActions';
import { pauseWalk, startWalk } from '../../../stores/editor/walkActions';
import { SHADOWS, SPACING } from '../../../theme/tokens';
import { ACTION_ROW_HEIGHT } from '../layout';

const MIN_WIDTH_FOR_ALL_ICONS = 375;

export function WalkButton() {
  const { t } = useTranslation();
  const editor = useEditor();
  const status = useEditorState((state) => state.walkStatus);
  const hasDraft = useEditorState((state) => state.draft !== null);
  const isRecording = status === 'recording';
  const label = t(`editor.walk.actions.${status}`);
  const icon = isRecording ? Pause : Play;
  const toggleWalk = () => (isRecording ? pauseWalk(editor) : void startWalk(editor));
  return hasDraft ? (
    <IconButton
      icon={icon}
      variant="floating"
      color="primary"
      accessibilityLabel={label}
      onPress={toggleWalk}
    />
  ) : (
    <Button
      icon={icon}
      variant={isRecording ? 'floating' : 'primary'}
      label={label}
      onPress={toggleWalk}
      style={styles.button}
    />
  );
}

/** Leads from the shape that was just saved to its name, style and tools. */
export function EditButton({ shape }: { shape: Shape }) {
  const { t } = useTranslation();
  const editor = useEditor();
  const isWalking = useEditorState((state) => state.inputMethod === 'gpsTrack');
  const select = () => selectShape(editor, shape);
  return isWalking ? (
    <IconButton
      icon={Pencil}
      variant="floating"
      accessibilityLabel={t('editor.editShape')}
      onPress={select}
    />
  ) : (
    <Button
      icon={Pencil}
      variant="floating"
      label={t('editor.editShape')}
      onPress={select}
      style={styles.button}
    />
  );
}

interface DraftActionsProps {
  draft: Draft;
  isWalking: boolean;
}

export function DraftActions({ draft, isWalking }: DraftActionsProps) {
  const { t } = useTranslation();
  const editor = useEditor();
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_ALL_ICONS;
  const canDiscard = hasSeveralSteps(draft);
  return (
    <>
      {canDiscard && (
        <IconButton
          icon={Trash}
          variant="floating"
          color="danger"
          accessibilityLabel={t('editor.discardDraft')}
          onPress={() => discardDraft(editor)}
        />
      )}
      {isWalking ? (
        <>
          <IconButton
            icon={Undo2}
            variant="floating"
            accessibilityLabel={t('common.undo')}
            onPress={() => undoDraft(editor)}
          />
          <WalkButton />
        </>
      ) : (
        <Button
          icon={canDiscard && isNarrow ? undefined : Undo2}
          variant="floating"
          label={t('common.undo')}
          onPress={() => undoDraft(editor)}
          style={styles.button}
        />
      )}
      <Button
        icon={Check}
        label={t('common.done')}
        onPress={() => completeDraft(editor)}
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: ACTION_ROW_HEIGHT,
    paddingHorizontal: SPACING.md,
    ...SHADOWS.floating,
  },
});
