import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_FOLDER_NAME_LENGTH, MAX_PROJECT_NAME_LENGTH } from '../../model/limits';
import { normalizeName } from '../../model/names';
import { Dialog } from '../Dialog';
import { TextField } from '../TextField';

const NAME_RULES = {
  project: { maxLength: MAX_PROJECT_NAME_LENGTH, fallbackKey: 'common.untitledProject' },
  folder: { maxLength: MAX_FOLDER_NAME_LENGTH, fallbackKey: 'common.untitledFolder' },
} as const;

interface NameDialogProps {
  title: string;
  subject: keyof typeof NAME_RULES;
  /** Omit it when creating. */
  currentName?: string;
  /** Receives a valid name, after `onClose`. */
  onSubmit(name: string): void;
  onClose(): void;
  children?: ReactNode;
}

export function NameDialog({
  title,
  subject,
  currentName,
  onSubmit,
  onClose,
  children,
}: NameDialogProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(currentName ?? '');
  const { maxLength, fallbackKey } = NAME_RULES[subject];

  function submitName() {
    onClose();
    const name = normalizeName(text, maxLength, t(fallbackKey));
    if (name !== currentName) {
      onSubmit(name);
    }
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={[
        { label: t('common.cancel'), onPress: onClose },
        {
          label: t(currentName === undefined ? 'library.create' : 'common.save'),
          onPress: submitName,
        },
      ]}
    >
      <TextField
        label={t('library.name')}
        value={text}
        onChangeText={setText}
        maxLength={maxLength}
        placeholder={t(fallbackKey)}
        autoFocus
        selectTextOnFocus={text === currentName}
        returnKeyType="done"
        onSubmitEditing={submitName}
      />
      {children}
    </Dialog>
  );
}
