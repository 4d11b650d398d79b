import { createClusterDrawing } from '../../theme/mapFeatures/cluster';
import { SvgDrawing } from './SvgDrawing';

export function ClusterBadge({ count }: { count: number }) {
  return <SvgDrawing drawing={createClusterDrawing(count)} />;
}
