import type { Point } from '../../geometry/types';
import type { ScreenRect } from '../../geometry/screenRect';

export function createSvgPath(points: readonly Point[], isClosed: boolean): string {
  if (points.length === 0) {
    return '';
  }
  const coordinates = points.map(({ x, y }) => `${roundCoordinate(x)} ${roundCoordinate(y)}`);
  return `M${coordinates.join('L')}${isClosed ? 'Z' : ''}`;
}

export function createCirclePath({ x, y }: Point, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

export function createRoundedRectPath(rect: ScreenRect, radius: number): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  const edgeWidth = rect.width - 2 * radius;
  const edgeHeight = rect.height - 2 * radius;
  return [
    `M${rect.x + radius} ${rect.y}`,
    `h${edgeWidth}${arc} ${radius} ${radius}`,
    `v${edgeHeight}${arc} ${-radius} ${radius}`,
    `h${-edgeWidth}${arc} ${-radius} ${-radius}`,
    `v${-edgeHeight}${arc} ${radius} ${-radius}Z`,
  ].join('');
}

/** 0.01 dp is less than a tenth of a pixel in the largest export. */
function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}
