import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/theme';

export type Tone = 'primary' | 'warning' | 'danger';

interface IconTileProps {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
}

const TONE_COLORS = {
  primary: { background: 'primaryContainer', glyph: 'primary' },
  warning: { background: 'warningContainer', glyph: 'onWarningContainer' },
  danger: { background: 'dangerContainer', glyph: 'danger' },
} as const;

export function IconTile({ icon: Icon, size = 34, tone = 'primary' }: IconTileProps) {
  const { colors } = useTheme();
  const { background, glyph } = TONE_COLORS[tone];
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: colors[background],
        },
      ]}
    >
      <Icon size={Math.max(19, size / 2)} color={colors[glyph]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
