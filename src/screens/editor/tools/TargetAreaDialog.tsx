import { useTranslation } from 'react-i18next';
import type { SplitTool } from '../../../editor/landTools';
import { useFormatter } from '../../../i18n/useFormatter';
import { convertFromUnit } from '../../../model/units';
import { useEditor } from '../../../stores/editor/editorContext';
import { updateSplitTool } from '../../../stores/editor/toolActions';
import { PromptDialog } from '../PromptDialog';
import { useAreaUnit } from './useAreaUnit';

export function TargetAreaDialog({ tool, onClose }: { tool: SplitTool; onClose(): void }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const editor = useEditor();
  const unit = useAreaUnit(tool.shape);
  const totalAreaM2 = tool.shape.areaM2 ?? 0;
  const total = formatter.formatQuantity({ baseValue: totalAreaM2, unit });

  function parseArea(text: string): number | null {
    const areaM2 = convertFromUnit(formatter.parseDecimal(text) ?? 0, unit);
    return areaM2 > 0 && areaM2 < totalAreaM2 ? areaM2 : null;
  }

  return (
    <PromptDialog
      title={t('editor.split.targetArea')}
      label={formatter.getUnitName(unit)}
      inputMode="decimal"
      placeholder={formatter.formatValue({ baseValue: tool.targetAreaM2, unit })}
      submitLabel={t('common.ok')}
      errorMessage={t('editor.split.invalidArea', { total })}
      parse={parseArea}
      onSubmit={(targetAreaM2) => updateSplitTool(editor, { targetAreaM2 })}
      onClose={onClose}
    />
  );
}
