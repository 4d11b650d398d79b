import type { Point, Size } from '../../../src/geometry/types';

/** Resizes and clears `canvas`. Returns its context, whose unit is one dp. */
export function resetCanvas(canvas: HTMLCanvasElement, size: Size): CanvasRenderingContext2D {
  canvas.width = Math.round(size.width * devicePixelRatio);
  canvas.height = Math.round(size.height * devicePixelRatio);
  const context = canvas.getContext('2d')!;
  context.scale(devicePixelRatio, devicePixelRatio);
  context.lineJoin = 'round';
  context.lineCap = 'round';
  return context;
}

export function createPath(lines: Point[][], isClosed = false): Path2D {
  const path = new Path2D();
  for (const points of lines) {
    points.forEach(({ x, y }, index) => (index === 0 ? path.moveTo(x, y) : path.lineTo(x, y)));
    if (isClosed) {
      path.closePath();
    }
  }
  return path;
}

export function fillPath(context: CanvasRenderingContext2D, path: Path2D, color: string): void {
  context.fillStyle = color;
  context.fill(path, 'evenodd');
}

export function strokePath(
  context: CanvasRenderingContext2D,
  path: Path2D,
  color: string,
  width: number,
): void {
  context.strokeStyle = color;
  context.lineWidth = width;
  context.stroke(path);
}
