import Svg, { Circle } from 'react-native-svg';
import type { LatLng } from '../../../geometry/types';
import type { MapAnnotation } from '../../../services/map';
import { CENTER_ANCHOR } from '../../../geometry/screenRect';

const SIZE = 44;
const CENTER = SIZE / 2;

/** The colours that map apps use for the device's position and for a search result. */
const DOT_COLORS = { device: '#1A73E8', searched: '#D93025' };

type DotType = keyof typeof DOT_COLORS;

/** Five decimals are about a metre. A smaller move keeps the marker's bitmap. */
const DECIMAL_COUNT = 5;

function PositionDot({ type }: { type: DotType }) {
  const color = DOT_COLORS[type];
  return (
    <Svg testID={`${type}-position`} width={SIZE} height={SIZE}>
      <Circle cx={CENTER} cy={CENTER} r={CENTER} fill={color} opacity={0.18} />
      <Circle cx={CENTER} cy={CENTER} r={8} fill={color} stroke="white" strokeWidth={3} />
    </Svg>
  );
}

export function createDotAnnotation(type: DotType, { lat, lng }: LatLng): MapAnnotation {
  const position = {
    lat: Number(lat.toFixed(DECIMAL_COUNT)),
    lng: Number(lng.toFixed(DECIMAL_COUNT)),
  };
  return {
    key: `${type}:${position.lat}:${position.lng}`,
    position,
    size: { width: SIZE, height: SIZE },
    anchor: CENTER_ANCHOR,
    zIndex: 0,
    content: <PositionDot type={type} />,
  };
}
