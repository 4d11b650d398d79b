import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/theme';
import { RADII } from '../theme/tokens';
import { SectionTitle } from './SectionTitle';

interface ListGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card with a divider between its children. */
export function ListGroup({ title, children }: ListGroupProps) {
  const styles = useStyles();
  return (
    <View>
      {title !== undefined && <SectionTitle title={title} />}
      <View style={styles.card}>
        {Children.toArray(children).map((child, index) => (
          <View key={index} style={index > 0 && styles.dividedRow}>
            {child}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
}));
