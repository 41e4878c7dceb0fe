import type { SourceSpan } from '@/engine/protocol';

import { isImplicitLink } from '../inspect';
import type { ChainLink, ProductSyntax, SyntaxNode } from '../types';
import { addImpliedBrackets, addStops, createTemplateSymbol, layOutSlot, layOutToken, THIN_SPACE } from './create';
import type { LayoutContext, Row } from './types';

interface Quotient {
  readonly kind: 'quotient';
  readonly numerator: Factors;
  readonly denominator: SyntaxNode;
  readonly span: SourceSpan;
}

/** One item of a product as it is drawn. `link` is the operator before it, or null for the first. */
interface Factor {
  readonly link: ChainLink<'*' | '/' | 'mod'> | null;
  readonly node: SyntaxNode | Quotient;
}
type Factors = readonly Factor[];

/** In `1/2/3/4/5`, further divisions are drawn with ÷, because each bar makes the first numerator smaller. */
const MAX_STACKED_QUOTIENT_COUNT = 3;
const OPEN_ENDED_CALL_NAMES = new Set(['diff', 'limit', 'sum', 'product']);
const RADICAL_NAMES = new Set(['sqrt', 'cbrt', 'root']);

/** Groups a product into what is drawn: a numerator reaches back to the last `×`, so `2*3x/4` is 2 times 3x over 4. */
export function groupFactors({ first, links }: ProductSyntax): Factors {
  const factors: Factor[] = [{ link: null, node: first }];
  let numeratorIndex = 0;
  let quotientCount = 0;
  for (const link of links) {
    if (link.operator === '/' && quotientCount++ < MAX_STACKED_QUOTIENT_COUNT) {
      const [head, ...rest] = factors.splice(numeratorIndex);
      const numerator = [{ ...head, link: null }, ...rest];
      const span = { start: head.node.span.start, end: link.operand.span.end };
      factors.push({ link: head.link, node: { kind: 'quotient', numerator, denominator: link.operand, span } });
    } else {
      if (link.operator === 'mod') numeratorIndex = 0;
      if (link.operator === '*' && !isImplicitLink(link)) {
        numeratorIndex = factors.length;
        quotientCount = 0;
      }
      factors.push({ link, node: link.operand });
    }
  }
  return factors;
}

/** Whether nothing drawn marks where `node` ends, so that what follows it would look like a part of it. */
export function isOpenEnded(node: Factor['node']): boolean {
  if (node.kind === 'call') return OPEN_ENDED_CALL_NAMES.has(node.callee.name);
  return node.kind === 'derivative' || node.kind === 'polar';
}

function getBase(node: Factor['node']): Factor['node'] {
  if (node.kind === 'power') return getBase(node.base);
  return node.kind === 'postfix' || node.kind === 'sign' ? getBase(node.operand) : node;
}

function startsLikeNumber(node: Factor['node']): boolean {
  return node.kind === 'sign' || ['number', 'vulgarFraction', 'quotient'].includes(getBase(node).kind);
}

function isNamedCall(node: Factor['node']): boolean {
  const base = getBase(node);
  return base.kind === 'call' && !RADICAL_NAMES.has(base.callee.name) && base.callee.name !== 'abs';
}

function isWord(node: Factor['node']): boolean {
  const base = getBase(node);
  return base.kind === 'name' && base.role !== 'constant' && /^[a-z]{2}/i.test(base.name);
}

function layOutOperator(left: Factor['node'], { link, node: right }: Factor, { isEditable }: LayoutContext): Row {
  if (link === null) return [];
  const { operatorSpan } = link;
  if (link.operator === '/') return layOutToken('\\div ', operatorSpan, 'binary');
  if (link.operator === 'mod') return layOutToken('\\mathbin{\\mathrm{mod}}', operatorSpan, 'binary');
  if (!isImplicitLink(link)) {
    // Beside a letter, × is easily taken for x.
    const isBesideLetter = getBase(left).kind === 'name' || getBase(right).kind === 'name';
    if (startsLikeNumber(right) || (isEditable && !isBesideLetter))
      return layOutToken('\\times ', operatorSpan, 'binary');
    if (isEditable || isWord(left) || isWord(right) || (isNamedCall(left) && !isNamedCall(right)))
      return layOutToken('\\cdot ', operatorSpan, 'binary');
  }
  if (startsLikeNumber(right) && left.kind !== 'invalid')
    return left.kind === 'number' ? [THIN_SPACE, THIN_SPACE] : [createTemplateSymbol('\\cdot ', 'binary')];
  const isAfterRadical = left.kind === 'call' && RADICAL_NAMES.has(left.callee.name);
  // TeX spaces a function name itself, but an editable layout is drawn symbol by symbol.
  const needsSpace =
    isAfterRadical || isWord(left) || isWord(right) || (isEditable && (isNamedCall(left) || isNamedCall(right)));
  return needsSpace ? [THIN_SPACE] : [];
}

/** Draws the sign of `-1/2` before the fraction. */
function layOutQuotient({ numerator, denominator, span }: Quotient, context: LayoutContext): Row {
  const [{ node: head }, ...rest] = numerator;
  if (head.kind === 'sign') {
    const unsignedNumerator = [{ link: null, node: head.operand }, ...rest];
    const unsignedSpan = { start: head.operand.span.start, end: span.end };
    return [
      ...layOutToken(head.operator, { start: span.start, end: span.start + 1 }),
      ...layOutQuotient({ kind: 'quotient', numerator: unsignedNumerator, denominator, span: unsignedSpan }, context),
    ];
  }
  const isSlot = rest.length === 0 && head.kind !== 'quotient';
  const numeratorRow = isSlot ? layOutSlot(head, context) : layOutFactors(numerator, context);
  return addStops(span, [{ kind: 'fraction', numerator: numeratorRow, denominator: layOutSlot(denominator, context) }]);
}

export function layOutFactors(factors: Factors, context: LayoutContext): Row {
  return factors.flatMap((factor, index) => {
    const { node } = factor;
    const row = node.kind === 'quotient' ? layOutQuotient(node, context) : context.layOutNode(node);
    const operator = index === 0 ? [] : layOutOperator(factors[index - 1].node, factor, context);
    return [...operator, ...(isOpenEnded(node) && index < factors.length - 1 ? addImpliedBrackets(row) : row)];
  });
}
