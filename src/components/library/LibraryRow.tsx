import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import { SIZES, SPACING } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface LibraryRowProps {
  picture: ReactNode;
  name: string;
  detailLines: string[];
  onPress(): void;
  onOpenMenu(): void;
}

/** Window width, divided by the font scale, below which the details run on under the menu button. */
const MIN_REGULAR_WIDTH = 360;

/** The menu button is a sibling of the row's button, because screen readers skip nested ones. */
export function LibraryRow({ picture, name, detailLines, onPress, onOpenMenu }: LibraryRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < MIN_REGULAR_WIDTH && detailLines.length > 1;
  return (
    <View>
      <Touchable
        accessibilityLabel={[name, ...detailLines].join(', ')}
        onPress={onPress}
        onLongPress={onOpenMenu}
        style={[styles.row, isCompact && styles.compactRow]}
        pressedStyle={styles.pressed}
      >
        {picture}
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={2} style={isCompact && styles.compactName}>
            {name}
          </Text>
          {detailLines.map((line, index) => (
            <Text key={index} variant="caption" color="textSecondary">
              {line}
            </Text>
          ))}
        </View>
      </Touchable>
      <View style={[styles.menuSlot, isCompact && styles.compactMenuSlot]}>
        <IconButton
          icon={Ellipsis}
          color="textSecondary"
          accessibilityLabel={t('library.optionsFor', { name })}
          onPress={onOpenMenu}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.md,
    paddingRight: SIZES.touchTarget,
  },
  compactRow: { alignItems: 'flex-start', paddingRight: SPACING.sm },
  compactName: { marginRight: SIZES.touchTarget - SPACING.sm },
  pressed: { backgroundColor: colors.surfaceMuted },
  texts: { flex: 1, gap: 1 },
  menuSlot: {
    position: 'absolute',
    top: 0,
    right: 2,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  compactMenuSlot: { justifyContent: 'flex-start' },
}));
