import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, useTheme } from '../theme/theme';
import { RADII, SIZES, SPACING } from '../theme/tokens';
import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ActionMenuItem {
  label: string;
  /** A second line below the label. */
  description?: string;
  /** Short secondary text at the end of the row, such as a unit symbol. */
  value?: string;
  icon?: LucideIcon;
  onPress(): void;
  isDestructive?: boolean;
  /** True or false makes the item a radio button. */
  isSelected?: boolean;
}

interface ActionMenuProps {
  title: string;
  items: ActionMenuItem[];
  /** On a choice it is called first, so the item's `onPress` can open something else. */
  onClose(): void;
}

export function ActionMenu({ title, items, onClose }: ActionMenuProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer onRequestClose={onClose} onBackdropPress={onClose}>
      <View style={[styles.frame, { paddingTop: insets.top + SPACING.xxxl }]}>
        <View testID="action-menu" style={styles.panel}>
          <View style={styles.header}>
            <Text role="heading" variant="heading" numberOfLines={2} style={styles.fill}>
              {title}
            </Text>
            <IconButton
              icon={X}
              variant="muted"
              accessibilityLabel={t('common.close')}
              onPress={onClose}
            />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.items, { paddingBottom: insets.bottom + SPACING.md }]}
          >
            {items.map((item, index) => (
              <MenuRow key={index} item={item} onClose={onClose} />
            ))}
          </ScrollView>
        </View>
      </View>
    </ModalLayer>
  );
}

function MenuRow({ item, onClose }: { item: ActionMenuItem; onClose(): void }) {
  const { label, description, value, icon: Icon, isDestructive, isSelected } = item;
  const { colors } = useTheme();
  const styles = useStyles();
  const color = isDestructive ? 'danger' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      accessibilityLabel={label}
      accessibilityHint={description}
      onPress={() => {
        onClose();
        item.onPress();
      }}
      style={[styles.row, isSelected && styles.selectedRow]}
      pressedStyle={styles.pressedRow}
    >
      {Icon && <Icon size={22} color={colors[color]} />}
      <View style={styles.fill}>
        <Text variant="bodyMedium" color={color}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {value !== undefined && <Text color="textSecondary">{value}</Text>}
      {isSelected !== undefined && (
        <View style={styles.checkSlot}>
          {isSelected && <Check size={20} strokeWidth={2.5} color={colors.primary} />}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZES.readableWidth,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
    paddingLeft: SPACING.xl,
    paddingBottom: SPACING.sm,
  },
  fill: { flex: 1 },
  items: { paddingHorizontal: SPACING.sm },
  row: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.input,
  },
  selectedRow: { backgroundColor: colors.primaryContainer },
  pressedRow: { backgroundColor: colors.surfaceMuted },
  checkSlot: { width: 20 },
}));
