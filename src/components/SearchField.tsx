import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, useTheme } from '../theme/theme';
import { RADII, SIZES, SPACING } from '../theme/tokens';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

interface SearchFieldProps {
  value: string;
  onChangeText(text: string): void;
  placeholder: string;
  isInSheet?: boolean;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Search size={20} color={colors.textSecondary} />
      <TextInput
        role="searchbox"
        accessibilityLabel={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon={X}
          color="textSecondary"
          accessibilityLabel={t('common.clearSearch')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADII.input,
    backgroundColor: colors.surfaceMuted,
  },
  input: { flex: 1, minHeight: SIZES.touchTarget },
}));
