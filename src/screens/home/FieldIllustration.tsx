import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { Text } from '../../components/Text';
import { useFormatter } from '../../i18n/useFormatter';
import { PALETTE } from '../../model/palette';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { RADII } from '../../theme/tokens';

const WIDTH = 264;
const HEIGHT = 220;

/** The window height that the rest of the welcome screen needs. */
const RESERVED_HEIGHT = 450;
const MIN_HEIGHT = 100;

const LIGHT_LANDSCAPE = {
  meadow: '#E4EDD3',
  crop: '#D2E4C1',
  stubble: '#F1ECD9',
  hedge: '#C3D4AE',
  road: '#FFFFFF',
  water: '#A9D3EE',
};
const DARK_LANDSCAPE = {
  meadow: '#223225',
  crop: '#2A412B',
  stubble: '#343726',
  hedge: '#16221A',
  road: '#5C675F',
  water: '#25495A',
};

const CROP_FIELDS =
  'M166 0 218 0 222 28 166 24ZM166 24 222 28 220 96 168 92ZM40 104 104 98 108 160 44 168ZM170 156 224 162 228 220 164 220Z';
const STUBBLE_FIELDS =
  'M0 0H22L38 44 0 50ZM100 0H166V24L102 38ZM220 96 264 88V152L224 162ZM44 168 108 160 100 220H48Z';
const HEDGES =
  'M0 50 102 38 166 24 222 28 264 22M0 110 104 98 168 92 220 96 264 88M0 164 44 168 108 160 170 156 224 162 264 152M100 0 104 98 108 160 100 220M166 0V24L168 92 170 156 164 220M218 0 222 28 220 96 224 162 228 220';
const ROAD = 'M18-4C26 20 40 32 38 56S30 100 38 132 48 190 46 224';
const STREAM = 'M120 226C150 196 190 214 220 198S256 184 270 186';
const TRACED_OUTLINE = 'M66 66C104 52 156 48 196 55C206 88 208 122 202 153C166 166 118 170 80 165';
const CLOSING_EDGE = 'M80 165 66 66';
const FINGER = { cx: 80, cy: 165 };

const EXAMPLE_AREA = { baseValue: 12_500, unit: 'ha' } as const;

/** A field being traced. It shrinks on short screens to keep the buttons in view. */
export function FieldIllustration() {
  const styles = useStyles();
  const formatter = useFormatter();
  const landscape = useTheme().isDark ? DARK_LANDSCAPE : LIGHT_LANDSCAPE;
  const height = Math.min(
    HEIGHT,
    Math.max(MIN_HEIGHT, useWindowDimensions().height - RESERVED_HEIGHT),
  );
  const width = (height * WIDTH) / HEIGHT;

  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={width} height={height} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Rect width={WIDTH} height={HEIGHT} fill={landscape.meadow} />
        <Path d={CROP_FIELDS} fill={landscape.crop} />
        <Path d={STUBBLE_FIELDS} fill={landscape.stubble} />
        <Path d={HEDGES} fill="none" stroke={landscape.hedge} strokeWidth={1.2} />
        <Path d={STREAM} fill="none" stroke={landscape.water} strokeWidth={9} />
        <Path d={ROAD} fill="none" stroke={landscape.hedge} strokeWidth={9} />
        <Path d={ROAD} fill="none" stroke={landscape.road} strokeWidth={6} />
        <Path
          d={TRACED_OUTLINE}
          fill={PALETTE.orange}
          fillOpacity={0.28}
          stroke={PALETTE.orange}
          strokeWidth={3.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Path
          d={CLOSING_EDGE}
          stroke={PALETTE.orange}
          strokeWidth={2}
          strokeDasharray="3 6"
          strokeLinecap="round"
        />
        <Circle {...FINGER} r={16} fill={PALETTE.white} fillOpacity={0.5} />
        <Circle {...FINGER} r={7} fill={PALETTE.white} stroke={PALETTE.orange} strokeWidth={3} />
      </Svg>
      <View style={[styles.chip, { transform: [{ scale: height / HEIGHT }] }]}>
        <Text variant="bodyStrong" color="onOverlay" allowFontScaling={false}>
          {formatter.formatQuantity(EXAMPLE_AREA)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.sheet,
  },
  chip: {
    position: 'absolute',
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADII.pill,
    backgroundColor: colors.overlay,
  },
}));
