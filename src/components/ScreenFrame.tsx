import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/theme';
import { SIZES } from '../theme/tokens';

/** The page background, with `children` inside all safe-area insets and at a readable width. */
export function ScreenFrame({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.page,
        { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
      ]}
    >
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: SIZES.readableWidth, alignSelf: 'center' },
}));
