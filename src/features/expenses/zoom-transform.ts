const MAX_SCALE = 6;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` translate the content after it is scaled about the centre of the viewport. */
export interface ZoomTransform extends Point {
  scale: number;
}

function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** Moves the content by `offset`, no further than its edges. */
export function translateTransform(
  transform: ZoomTransform,
  offset: Point,
  viewport: Size,
): ZoomTransform {
  'worklet';
  const maxX = (viewport.width * (transform.scale - 1)) / 2;
  const maxY = (viewport.height * (transform.scale - 1)) / 2;
  return {
    scale: transform.scale,
    x: clampValue(transform.x + offset.x, -maxX, maxX),
    y: clampValue(transform.y + offset.y, -maxY, maxY),
  };
}

/** Scales the content so that the part under `focalPoint`, in viewport coordinates, stays there. */
export function scaleTransform(
  transform: ZoomTransform,
  targetScale: number,
  focalPoint: Point,
  viewport: Size,
): ZoomTransform {
  'worklet';
  const scale = clampValue(targetScale, 1, MAX_SCALE);
  const growthRatio = scale / transform.scale - 1;
  const offset = {
    x: (transform.x + viewport.width / 2 - focalPoint.x) * growthRatio,
    y: (transform.y + viewport.height / 2 - focalPoint.y) * growthRatio,
  };
  return translateTransform({ ...transform, scale }, offset, viewport);
}
