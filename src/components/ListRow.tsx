import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useTheme } from '../theme/theme';
import { SPACING } from '../theme/tokens';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Secondary text at the end of the row. */
  value?: string;
  icon?: LucideIcon;
  /** Replaces the chevron that a row with `onPress` shows. */
  trailing?: ReactNode;
  /** For a row that shows and hides content below it. */
  isExpanded?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  trailing,
  isExpanded,
  onPress,
}: ListRowProps) {
  const { colors } = useTheme();
  const styles = useStyles();

  const content = (
    <>
      {icon && <IconTile icon={icon} />}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="bodyMedium" style={styles.wrappingText}>
            {title}
          </Text>
          {value !== undefined && (
            <Text color="textSecondary" style={styles.wrappingText}>
              {value}
            </Text>
          )}
        </View>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View style={styles.row}>
        {content}
        {trailing}
      </View>
    );
  }
  return (
    <Touchable
      accessibilityLabel={[title, value, subtitle].filter(Boolean).join(', ')}
      aria-expanded={isExpanded}
      onPress={() => onPress()}
      style={styles.row}
      pressedStyle={styles.pressed}
    >
      {content}
      {trailing === undefined ? (
        <ChevronRight size={18} color={colors.textSecondary} style={styles.chevron} />
      ) : (
        trailing
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
  texts: { flex: 1, paddingVertical: 6 },
  // The value moves below the title when both do not fit on one line.
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  wrappingText: { flexShrink: 1 },
  chevron: { marginLeft: -SPACING.sm, marginRight: -2 },
}));
