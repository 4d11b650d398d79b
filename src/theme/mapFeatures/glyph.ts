import type { LucideIconData, LucideIconNode } from 'lucide-react-native';
import { __iconData as lodging } from 'lucide-react-native/icons/bed';
import { __iconData as work } from 'lucide-react-native/icons/briefcase';
import { __iconData as camera } from 'lucide-react-native/icons/camera';
import { __iconData as cafe } from 'lucide-react-native/icons/coffee';
import { __iconData as water } from 'lucide-react-native/icons/droplet';
import { __iconData as fence } from 'lucide-react-native/icons/fence';
import { __iconData as flag } from 'lucide-react-native/icons/flag';
import { __iconData as fuel } from 'lucide-react-native/icons/fuel';
import { __iconData as heart } from 'lucide-react-native/icons/heart';
import { __iconData as home } from 'lucide-react-native/icons/house';
import { __iconData as pin } from 'lucide-react-native/icons/map-pin';
import { __iconData as mountain } from 'lucide-react-native/icons/mountain';
import { __iconData as parking } from 'lucide-react-native/icons/square-letter-p';
import { __iconData as star } from 'lucide-react-native/icons/star';
import { __iconData as camp } from 'lucide-react-native/icons/tent';
import { __iconData as tractor } from 'lucide-react-native/icons/tractor';
import { __iconData as tree } from 'lucide-react-native/icons/tree-pine';
import { __iconData as restaurant } from 'lucide-react-native/icons/utensils';
import type { Point } from '../../geometry/types';
import type { MarkerIcon } from '../../model/marker';
import type { PathLayer } from './drawing';
import { createCirclePath, createRoundedRectPath } from './svgPath';

/** Lucide draws on a grid of this size. */
const ICON_GRID_SIZE = 24;
const ICON_STROKE_WIDTH = 2;

const ICON_DATA: Record<MarkerIcon, LucideIconData> = {
  pin,
  home,
  work,
  restaurant,
  cafe,
  camp,
  star,
  flag,
  heart,
  tree,
  water,
  mountain,
  parking,
  camera,
  lodging,
  fuel,
  tractor,
  fence,
};

/** Returns `icon` as one stroked path that fills a square of side `size` around `center`. */
export function createGlyphLayer(
  icon: MarkerIcon,
  color: string,
  center: Point,
  size: number,
): PathLayer {
  return {
    type: 'path',
    path: ICON_DATA[icon].node.map(convertNodeToPath).join(''),
    stroke: { color, width: ICON_STROKE_WIDTH },
    transform: { x: center.x - size / 2, y: center.y - size / 2, scale: size / ICON_GRID_SIZE },
  };
}

function convertNodeToPath([element, attributes]: LucideIconNode): string {
  const read = (name: string) => Number(attributes[name]);
  switch (element) {
    case 'path':
      // A leading relative move would otherwise start from the end of the previous node.
      return `M0 0${attributes.d}`;
    case 'circle':
      return createCirclePath({ x: read('cx'), y: read('cy') }, read('r'));
    case 'rect':
      return createRoundedRectPath(
        { x: read('x'), y: read('y'), width: read('width'), height: read('height') },
        read('rx'),
      );
    default:
      throw new Error(`Unsupported SVG element "${element}" in a marker icon.`);
  }
}
