import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/Dialog';
import { TextField } from '../../../components/TextField';
import type { SplitTool } from '../../../editor/landTools';
import { useFormatter } from '../../../i18n/useFormatter';
import { convertFromUnit } from '../../../model/units';
import { useEditor } from '../../../stores/editor/editorContext';
import { updateSplitTool } from '../../../stores/editor/toolActions';
import { useAreaUnit } from './useAreaUnit';

export function TargetAreaDialog({ tool, onClose }: { tool: SplitTool; onClose(): void }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const editor = useEditor();
  const unit = useAreaUnit(tool.shape);
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);
  const totalAreaM2 = tool.shape.areaM2 ?? 0;
  const total = formatter.formatQuantity({ baseValue: totalAreaM2, unit });

  function submit(): void {
    const targetAreaM2 = convertFromUnit(formatter.parseDecimal(text) ?? 0, unit);
    if (targetAreaM2 > 0 && targetAreaM2 < totalAreaM2) {
      updateSplitTool(editor, { targetAreaM2 });
      onClose();
    } else {
      setIsInvalid(true);
    }
  }

  return (
    <Dialog
      title={t('editor.split.targetArea')}
      actions={[
        { label: t('common.cancel'), onPress: onClose },
        { label: t('common.ok'), onPress: submit },
      ]}
      onClose={onClose}
    >
      <TextField
        autoFocus
        inputMode="decimal"
        label={formatter.getUnitName(unit)}
        placeholder={formatter.formatValue({ baseValue: tool.targetAreaM2, unit })}
        error={isInvalid ? t('editor.split.invalidArea', { total }) : null}
        value={text}
        onChangeText={(newText) => {
          setText(newText);
          setIsInvalid(false);
        }}
        onSubmitEditing={submit}
      />
    </Dialog>
  );
}
