import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../../theme/theme';
import { RADII, SHADOWS } from '../../../theme/tokens';

interface FloatingGroupProps {
  direction: 'row' | 'column';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** An opaque pill that holds controls over the map. */
export function FloatingGroup({ direction, style, children }: FloatingGroupProps) {
  const styles = useStyles();
  return <View style={[styles.group, { flexDirection: direction }, style]}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: {
    alignItems: 'center',
    padding: 1,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
    ...SHADOWS.floating,
  },
}));
