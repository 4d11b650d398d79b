import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { TextInput } from '../../../components/TextInput';
import { Touchable } from '../../../components/Touchable';
import { MAX_FEATURE_NAME_LENGTH } from '../../../model/limits';
import { createThemedStyles, useTheme } from '../../../theme/theme';
import { SIZES, SPACING } from '../../../theme/tokens';
import { SheetHeader } from './SheetHeader';
import type { BufferedValue } from './useBufferedValue';

function EditableName({ name }: { name: BufferedValue<string> }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [isEditing, setIsEditing] = useState(false);

  function stopEditing(): void {
    name.commit();
    setIsEditing(false);
  }

  return isEditing ? (
    <TextInput
      autoFocus
      variant="heading"
      accessibilityLabel={t('editor.name')}
      placeholder={t('editor.name')}
      returnKeyType="done"
      maxLength={MAX_FEATURE_NAME_LENGTH}
      value={name.value}
      onChangeText={name.change}
      onBlur={stopEditing}
      style={styles.input}
    />
  ) : (
    <Touchable
      accessibilityLabel={
        name.value ? t('editor.rename', { name: name.value }) : t('editor.addName')
      }
      onPress={() => setIsEditing(true)}
      style={styles.nameButton}
    >
      <Text
        variant="heading"
        color={name.value ? 'text' : 'textSecondary'}
        numberOfLines={2}
        style={styles.name}
      >
        {name.value || t('editor.addName')}
      </Text>
      <Pencil size={18} color={colors.textSecondary} style={styles.pencil} />
    </Touchable>
  );
}

interface FeatureHeaderProps {
  name: BufferedValue<string>;
  note: BufferedValue<string>;
  onDelete(): void;
  onClose(): void;
}

export function FeatureHeader({ name, note, onDelete, onClose }: FeatureHeaderProps) {
  const { t } = useTranslation();

  function deleteFeature(): void {
    // Saved first, so that undoing the deletion brings back what was typed.
    name.commit();
    note.commit();
    onDelete();
  }

  return (
    <SheetHeader
      title={<EditableName name={name} />}
      action={
        <IconButton
          icon={Trash}
          variant="muted"
          color="danger"
          accessibilityLabel={t('common.delete')}
          onPress={deleteFeature}
        />
      }
      onClose={onClose}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  nameButton: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  name: { flexShrink: 1 },
  pencil: { flexShrink: 0 },
  input: { minHeight: SIZES.touchTarget, borderBottomWidth: 2, borderColor: colors.primary },
}));
