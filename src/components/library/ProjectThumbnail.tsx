import MapIcon from 'lucide-react-native/icons/map';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { PALETTE } from '../../model/palette';
import type { ProjectSummary } from '../../model/projectSummary';
import { createSvgPath } from '../../theme/mapFeatures/svgPath';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { RADII } from '../../theme/tokens';
import { createThumbnailProjection } from './thumbnailProjection';

export const THUMBNAIL_SIZE = 64;
const THUMBNAIL_MARGIN = 11;

export const ProjectThumbnail = memo(function ProjectThumbnail({
  thumbnail: { shapes, markers },
}: Pick<ProjectSummary, 'thumbnail'>) {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const positions = [...shapes.flatMap((shape) => shape.points), ...markers];

  if (positions.length === 0) {
    return (
      <View style={styles.tile}>
        <MapIcon size={24} strokeWidth={1.6} color={colors.textSecondary} />
      </View>
    );
  }

  const project = createThumbnailProjection(positions, THUMBNAIL_SIZE, THUMBNAIL_MARGIN);
  const tileLikeColor = isDark ? PALETTE.black : PALETTE.white;
  const getVisibleColor = (color: string) =>
    color === tileLikeColor ? colors.textSecondary : color;

  return (
    <View style={styles.tile}>
      <Svg width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE}>
        {shapes.map(({ kind, points, fillColor, strokeColor }, index) => (
          <Path
            key={index}
            d={createSvgPath(points.map(project), kind === 'polygon')}
            fill={kind === 'polygon' ? fillColor : 'none'}
            fillOpacity={0.3}
            stroke={getVisibleColor(strokeColor)}
            strokeWidth={kind === 'polygon' ? 1.6 : 2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
        {markers.map((marker, index) => {
          const { x, y } = project(marker);
          return (
            <Circle
              key={index}
              cx={x}
              cy={y}
              r={3.2}
              fill={getVisibleColor(marker.color)}
              stroke={PALETTE.white}
              strokeWidth={1}
            />
          );
        })}
      </Svg>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
    backgroundColor: colors.surfaceMuted,
  },
}));
