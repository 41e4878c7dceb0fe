import { createRectangleOutline, getGlyphOutline, type Outline, printGlyph, printOutline } from './outline';
import { applyTransformAttribute, parseNumbers, type Transform, translateTransform } from './svg-transform';
import {
  type FallbackText,
  HIGHLIGHT_FILL,
  type MathBox,
  PATH_UNITS_PER_EM,
  PLACEHOLDER_CLASS,
  type SvgElement,
  type TypesetMath,
} from './types';

const PLACEHOLDER_CORNER_RADIUS = 140;
const LINE_THICKNESS = 40;

/** What an element inherits from its ancestors. Lengths are in path units. */
interface Scope {
  transform: Transform;
  viewport: MathBox | null;
  className: string | null;
}

interface Output {
  pathsByClassName: Map<string | null, string>;
  fallbackTexts: FallbackText[];
  highlights: MathBox[];
}

/** Merges MathJax's element tree into one path for each class. */
export function flattenSvg(root: SvgElement): TypesetMath {
  const [left, top, width, height] = parseNumbers(root.attributes.viewBox);
  const output: Output = { pathsByClassName: new Map(), fallbackTexts: [], highlights: [] };
  const transform = { scaleX: 1, scaleY: 1, x: -left, y: -top };
  for (const child of root.children) visitElement(child, { transform, viewport: null, className: null }, output);

  const { pathsByClassName, ...annotations } = output;
  return {
    width: width / PATH_UNITS_PER_EM,
    height: height / PATH_UNITS_PER_EM,
    baselineY: -top / PATH_UNITS_PER_EM,
    layers: [...pathsByClassName].map(([className, path]) => ({ className, path })),
    ...annotations,
  };
}

function visitElement(element: SvgElement, parentScope: Scope, output: Output): void {
  const { tagName, attributes } = element;
  const scope = enterElement(element, parentScope);
  if (tagName === 'rect' && attributes.fill === HIGHLIGHT_FILL) addHighlight(element, scope, output);
  else if (['path', 'rect', 'line'].includes(tagName)) addShape(element, scope, output);
  else if (element.text !== '') addFallbackText(element, scope, output);
  for (const child of element.children) visitElement(child, scope, output);
}

function enterElement(element: SvgElement, parent: Scope): Scope {
  const { attributes } = element;
  const transform = applyTransformAttribute(parent.transform, attributes.transform);
  if (element.tagName === 'svg') {
    const box = readBox(element);
    const [left, top] = parseNumbers(attributes.viewBox);
    return {
      ...parent,
      transform: translateTransform(transform, box.x - left, box.y - top),
      viewport: transformBox(box, transform),
    };
  }
  return {
    transform,
    viewport: parent.viewport,
    className: attributes.class?.split(' ')[0] ?? parent.className,
  };
}

function addShape(element: SvgElement, { transform, viewport, className }: Scope, output: Output): void {
  const path =
    element.tagName === 'path' && viewport === null
      ? printGlyph(element.attributes.d ?? '', transform)
      : printOutline(getOutline(element, className), transform, viewport);
  const previousPath = output.pathsByClassName.get(className) ?? '';
  output.pathsByClassName.set(className, previousPath + path);
}

function getOutline(element: SvgElement, className: string | null): Outline {
  if (element.tagName === 'path') return getGlyphOutline(element.attributes.d ?? '');
  if (element.tagName === 'line') return createRectangleOutline(readLineBox(element), 0);
  return createRectangleOutline(readBox(element), className === PLACEHOLDER_CLASS ? PLACEHOLDER_CORNER_RADIUS : 0);
}

function addHighlight(element: SvgElement, { transform }: Scope, output: Output): void {
  const { x, y, width, height } = transformBox(readBox(element), transform);
  output.highlights.push({
    x: x / PATH_UNITS_PER_EM,
    y: y / PATH_UNITS_PER_EM,
    width: width / PATH_UNITS_PER_EM,
    height: height / PATH_UNITS_PER_EM,
  });
}

function addFallbackText({ text, attributes }: SvgElement, { transform, className }: Scope, output: Output): void {
  output.fallbackTexts.push({
    text,
    className,
    x: transform.x / PATH_UNITS_PER_EM,
    baselineY: transform.y / PATH_UNITS_PER_EM,
    fontSize: (parseFloat(attributes['font-size'] ?? '0') * transform.scaleX) / PATH_UNITS_PER_EM,
  });
}

function readBox({ attributes: { x = '0', y = '0', width, height } }: SvgElement): MathBox {
  return { x: Number(x), y: Number(y), width: Number(width), height: Number(height) };
}

/** A `<line>` is a horizontal or vertical rule in an array, such as the bar of an augmented matrix. */
function readLineBox({ attributes }: SvgElement): MathBox {
  const [x1, y1, x2, y2] = [attributes.x1, attributes.y1, attributes.x2, attributes.y2].map(Number);
  return {
    x: Math.min(x1, x2) - LINE_THICKNESS / 2,
    y: Math.min(y1, y2) - LINE_THICKNESS / 2,
    width: Math.abs(x2 - x1) + LINE_THICKNESS,
    height: Math.abs(y2 - y1) + LINE_THICKNESS,
  };
}

function transformBox({ x, y, width, height }: MathBox, transform: Transform): MathBox {
  const corner = translateTransform(transform, x, y);
  const signedHeight = height * transform.scaleY;
  return {
    x: corner.x,
    y: Math.min(corner.y, corner.y + signedHeight),
    width: width * transform.scaleX,
    height: Math.abs(signedHeight),
  };
}
