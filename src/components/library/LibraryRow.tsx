import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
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

/** The menu button is a sibling of the row's button, because screen readers skip nested ones. */
export function LibraryRow({ picture, name, detailLines, onPress, onOpenMenu }: LibraryRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <Touchable
        accessibilityLabel={[name, ...detailLines].join(', ')}
        onPress={onPress}
        onLongPress={onOpenMenu}
        style={styles.row}
        pressedStyle={styles.pressed}
      >
        {picture}
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {name}
          </Text>
          {detailLines.map((line, index) => (
            <Text key={index} variant="caption" color="textSecondary" numberOfLines={3}>
              {line}
            </Text>
          ))}
        </View>
      </Touchable>
      <View style={styles.menuSlot}>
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
}));
