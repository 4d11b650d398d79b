/** Returns points along `corners`, at most `stepDp` apart. */
export function interpolatePath(corners, stepDp = 8) {
  const points = [corners[0]];
  for (let index = 1; index < corners.length; index++) {
    const [start, end] = [corners[index - 1], corners[index]];
    const stepCount = Math.ceil(Math.hypot(end.x - start.x, end.y - start.y) / stepDp);
    for (let step = 1; step <= stepCount; step++) {
      const fraction = step / stepCount;
      points.push({
        x: start.x + (end.x - start.x) * fraction,
        y: start.y + (end.y - start.y) * fraction,
      });
    }
  }
  return points;
}

/** Returns the corners of a closed square, clockwise from its top left corner. */
export function createSquarePath({ x, y }, side) {
  return [
    { x, y },
    { x: x + side, y },
    { x: x + side, y: y + side },
    { x, y: y + side },
    { x, y },
  ];
}

export function offsetPoint({ x, y }, deltaX, deltaY) {
  return { x: x + deltaX, y: y + deltaY };
}
