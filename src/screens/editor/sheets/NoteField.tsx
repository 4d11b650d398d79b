import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/TextField';
import { MAX_NOTE_LENGTH } from '../../../model/limits';
import type { BufferedValue } from './useBufferedValue';

export function NoteField({ note }: { note: BufferedValue<string> }) {
  const { t } = useTranslation();
  return (
    <TextField
      multiline
      isLabelHidden
      label={t('editor.note')}
      placeholder={t('editor.addNote')}
      maxLength={MAX_NOTE_LENGTH}
      value={note.value}
      onChangeText={note.change}
      onBlur={note.commit}
    />
  );
}
