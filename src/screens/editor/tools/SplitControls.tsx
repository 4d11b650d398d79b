import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import {
  MAX_SHARE_COUNT,
  MIN_SHARE_COUNT,
  SPLIT_METHODS,
  TOOL_INPUT_METHODS,
  type SplitTool,
} from '../../../editor/landTools';
import { useFormatter } from '../../../i18n/useFormatter';
import { useEditor } from '../../../stores/editor/editorContext';
import { updateSplitTool } from '../../../stores/editor/toolActions';
import { SIZES, SPACING } from '../../../theme/tokens';
import { InputMethodControl } from '../controls/InputMethodControl';
import { TargetAreaDialog } from './TargetAreaDialog';
import { useAreaUnit } from './useAreaUnit';

function LabeledRow({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.row}>
      <Text style={styles.label}>{label}</Text>
      {children}
    </View>
  );
}

function ShareCountStepper({ tool: { shareCount } }: { tool: SplitTool }) {
  const { t } = useTranslation();
  const editor = useEditor();
  return (
    <LabeledRow label={t('editor.split.shareCount')}>
      <IconButton
        icon={Minus}
        variant="muted"
        accessibilityLabel={t('editor.split.fewerShares')}
        disabled={shareCount === MIN_SHARE_COUNT}
        onPress={() => updateSplitTool(editor, { shareCount: shareCount - 1 })}
      />
      <Text accessibilityLiveRegion="polite" variant="heading" style={styles.count}>
        {shareCount}
      </Text>
      <IconButton
        icon={Plus}
        variant="muted"
        accessibilityLabel={t('editor.split.moreShares')}
        disabled={shareCount === MAX_SHARE_COUNT}
        onPress={() => updateSplitTool(editor, { shareCount: shareCount + 1 })}
      />
    </LabeledRow>
  );
}

function TargetAreaRow({ tool }: { tool: SplitTool }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const unit = useAreaUnit(tool.shape);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <LabeledRow label={t('editor.split.targetArea')}>
      <Button
        variant="tonal"
        icon={Pencil}
        label={formatter.formatQuantity({ baseValue: tool.targetAreaM2, unit })}
        onPress={() => setIsDialogOpen(true)}
        style={styles.areaButton}
      />
      {isDialogOpen && <TargetAreaDialog tool={tool} onClose={() => setIsDialogOpen(false)} />}
    </LabeledRow>
  );
}

export function SplitControls({ tool }: { tool: SplitTool }) {
  const { t } = useTranslation();
  const editor = useEditor();
  return (
    <>
      <SegmentedControl
        accessibilityLabel={t('editor.split.method')}
        options={SPLIT_METHODS.map((method) => ({
          value: method,
          label: t(`editor.split.methods.${method}`),
        }))}
        value={tool.method}
        onChange={(method) => updateSplitTool(editor, { method })}
      />
      {tool.method === 'line' && <InputMethodControl methods={TOOL_INPUT_METHODS} />}
      {tool.method === 'equalShares' && <ShareCountStepper tool={tool} />}
      {tool.method === 'targetArea' && <TargetAreaRow tool={tool} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1, paddingRight: SPACING.sm },
  count: { minWidth: 40, textAlign: 'center' },
  areaButton: { minHeight: SIZES.touchTarget },
});
