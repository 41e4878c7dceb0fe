/** A scale followed by a translation. MathJax emits no rotation or skew for the macros in use. */
export interface Transform {
  scaleX: number;
  scaleY: number;
  x: number;
  y: number;
}

export function parseNumbers(text = ''): number[] {
  return text
    .trim()
    .split(/[\s,]+/)
    .map(Number);
}

export function translateTransform(transform: Transform, x: number, y: number): Transform {
  return { ...transform, x: transform.x + transform.scaleX * x, y: transform.y + transform.scaleY * y };
}

/** Returns the transform of a child of `parent` whose `transform` attribute is `attribute`. */
export function applyTransformAttribute(parent: Transform, attribute?: string): Transform {
  if (attribute === undefined) return parent;
  let transform = parent;
  for (const [, name, argumentList] of attribute.matchAll(/(translate|scale)\(([^)]*)\)/g)) {
    const [x, y] = parseNumbers(argumentList);
    transform =
      name === 'translate'
        ? translateTransform(transform, x, y ?? 0)
        : { ...transform, scaleX: transform.scaleX * x, scaleY: transform.scaleY * (y ?? x) };
  }
  return transform;
}
