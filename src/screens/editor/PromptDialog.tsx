import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { TextField } from '../../components/TextField';
import type { TextInputProps } from '../../components/TextInput';

interface PromptDialogProps<Value> extends Pick<TextInputProps, 'placeholder' | 'inputMode'> {
  title: string;
  label: string;
  submitLabel: string;
  /** Shown beside the field when `parse` returns null. */
  errorMessage: string;
  parse(text: string): Value | null;
  onSubmit(value: Value): void;
  onClose(): void;
}

/** Asks for one value, and stays open until the text is valid. */
export function PromptDialog<Value>({
  title,
  submitLabel,
  errorMessage,
  parse,
  onSubmit,
  onClose,
  ...fieldProps
}: PromptDialogProps<Value>) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  function submit(): void {
    const value = parse(text);
    if (value === null) {
      setIsInvalid(true);
    } else {
      onClose();
      onSubmit(value);
    }
  }

  return (
    <Dialog
      title={title}
      actions={[
        { label: t('common.cancel'), onPress: onClose },
        { label: submitLabel, onPress: submit },
      ]}
      onClose={onClose}
    >
      <TextField
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        error={isInvalid ? errorMessage : null}
        value={text}
        onChangeText={(newText) => {
          setText(newText);
          setIsInvalid(false);
        }}
        onSubmitEditing={submit}
        {...fieldProps}
      />
    </Dialog>
  );
}
