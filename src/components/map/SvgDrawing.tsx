import Svg, { Path, Text } from 'react-native-svg';
import type { Size } from '../../geometry/types';
import type { Drawing, PathLayer, TextLayer } from '../../theme/mapFeatures/drawing';
import { FONTS } from '../../theme/tokens';

interface SvgDrawingProps {
  drawing: Drawing;
  /** Scales the drawing. Defaults to its own size. */
  size?: Size;
}

export function SvgDrawing({ drawing, size = drawing.size }: SvgDrawingProps) {
  return (
    <Svg
      width={size.width}
      height={size.height}
      viewBox={`0 0 ${drawing.size.width} ${drawing.size.height}`}
    >
      {drawing.layers.map((layer, index) =>
        layer.type === 'path' ? (
          <SvgPathLayer key={index} {...layer} />
        ) : (
          <SvgTextLayer key={index} {...layer} />
        ),
      )}
    </Svg>
  );
}

function SvgPathLayer({ path, fill = 'none', stroke, transform }: PathLayer) {
  return (
    <Path
      d={path}
      fill={fill}
      stroke={stroke?.color}
      strokeWidth={stroke?.width}
      strokeLinecap="round"
      strokeLinejoin="round"
      transform={transform && `translate(${transform.x} ${transform.y}) scale(${transform.scale})`}
    />
  );
}

function SvgTextLayer({ text, font, position, anchor, strokeWidth }: TextLayer) {
  return (
    <Text
      x={position.x}
      y={position.y}
      textAnchor={anchor}
      fontFamily={FONTS[font.weight]}
      fontSize={font.size}
      fill={strokeWidth ? 'none' : font.color}
      stroke={strokeWidth ? font.color : undefined}
      strokeWidth={strokeWidth}
      strokeLinejoin="round"
    >
      {text}
    </Text>
  );
}
