import Svg, { Circle, Polygon, Rect } from 'react-native-svg';
import logo from '../../assets/icon/logo.json';

export function Logo({ size }: { size: number }) {
  const { plot, vertex } = logo;
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${logo.size} ${logo.size}`}>
      <Rect
        width={logo.size}
        height={logo.size}
        rx={logo.cornerRadius}
        fill={logo.backgroundColor}
      />
      <Polygon
        points={plot.points}
        fill={plot.color}
        fillOpacity={plot.fillOpacity}
        stroke={plot.color}
        strokeWidth={plot.strokeWidth}
        strokeLinejoin="round"
      />
      <Circle
        cx={vertex.x}
        cy={vertex.y}
        r={vertex.radius + vertex.gapWidth}
        fill={logo.backgroundColor}
      />
      <Circle cx={vertex.x} cy={vertex.y} r={vertex.radius} fill={vertex.color} />
    </Svg>
  );
}
