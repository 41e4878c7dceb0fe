import { MAX_DEFINITION_BODY_LENGTH } from '@/engine/builtins/limits';
import type { AngleMode, SourceSpan, StoredValue } from '@/engine/protocol';
import { findAngleArgument, findBuiltinMetadata } from '@/engine/syntax/inspect';
import { parseInput } from '@/engine/syntax/parse';
import { getChildNodes } from '@/engine/syntax/traverse';
import type { SyntaxNode } from '@/engine/syntax/types';

/** By the mode in which a text was stored: how to keep that mode's meaning when it is read in the other one. */
const UNIT_SUFFIXES = { DEG: '°', RAD: ' rad' } satisfies Record<AngleMode, string>;
const RESULT_FACTORS = { DEG: '180/pi', RAD: 'pi/180' } satisfies Record<AngleMode, string>;

/** Returns a text that, read in `angleMode`, has the value of `value`: `sin(1)` from RAD is `sin(1 rad)` in DEG. */
export function convertAngleMode(value: StoredValue, angleMode: AngleMode): string {
  const { text } = value;
  if (value.angleMode === angleMode) return text;

  function convertNode(node: SyntaxNode): string {
    const angle = node.kind === 'polar' ? node.angle : findAngleArgument(node);
    const converted = replaceSpans(text, node.span, getChildNodes(node), (child) =>
      child === angle ? markUnit(child) : convertNode(child),
    );
    const returnsAngle = findBuiltinMetadata(node)?.angleConversion === 'result';
    return returnsAngle ? `(${RESULT_FACTORS[value.angleMode]}*${converted})` : converted;
  }

  function markUnit(angle: SyntaxNode): string {
    const converted = convertNode(angle);
    return (angle.kind === 'number' ? converted : `(${converted})`) + UNIT_SUFFIXES[value.angleMode];
  }

  return convertNode(parseInput(text, { maxLength: MAX_DEFINITION_BODY_LENGTH }).tree);
}

/** Returns the part of `text` in `span`, with the span of each of `nodes` replaced by `formatNode(node)`. */
function replaceSpans(
  text: string,
  span: SourceSpan,
  nodes: readonly SyntaxNode[],
  formatNode: (node: SyntaxNode) => string,
): string {
  let output = '';
  let index = span.start;
  for (const node of nodes) {
    output += text.slice(index, node.span.start) + formatNode(node);
    index = node.span.end;
  }
  return output + text.slice(index, span.end);
}
