import { PHYSICAL_CONSTANTS } from '@/engine/builtins/constants';
import { isNameIn } from '@/engine/builtins/functions';
import { GREEK_LETTER_NAMES } from '@/engine/builtins/greek-letters';
import { MAX_DEFINITION_BODY_LENGTH } from '@/engine/builtins/limits';

import { isImplicitLink, isMatrixSyntax } from './inspect';
import { parseInput } from './parse';
import { FUNCTION_WORDS, OPERATOR_WORDS, VERB_NAMES } from './speech-words';
import type { CallSyntax, ChainSyntax, CollectionSyntax, DefinitionSignature, PowerSyntax, SyntaxNode } from './types';

const MAX_INVALID_LENGTH = 200;
/** The words that join the math in a step, such as `[x^2] from 0 to 3`. */
const PROSE_WORD = /(?:^| )(as|at|by|for|from|gives?|has|if|in|is|not|on|so|to|where|with)(?= )/;
const EXPONENT_WORDS = new Map([
  ['2', 'squared'],
  ['3', 'cubed'],
]);

function speakName(name: string): string {
  if (name === 'inf') return 'infinity';
  if (name.length > 1 && isNameIn(PHYSICAL_CONSTANTS, name)) return PHYSICAL_CONSTANTS[name].description;
  return (GREEK_LETTER_NAMES.get(name[0]) ?? name[0]) + name.slice(1).replace(/_|^(?=\d)/, ' sub ');
}

/** Whether a listener can tell where `node` ends without spoken brackets. */
function isSelfContained(node: SyntaxNode): boolean {
  if (node.kind === 'sign' || node.kind === 'postfix') return isSelfContained(node.operand);
  return !('links' in node) && node.kind !== 'power' && node.kind !== 'polar';
}

function addSpokenBrackets(speech: string): string {
  return `open bracket ${speech} close bracket`;
}

/** Speaks a numerator, a denominator, an exponent or an argument, with brackets only where they are needed. */
function speakOperand(node: SyntaxNode, text: string): string {
  if (node.kind === 'group') return speakOperand(node.content, text);
  return isSelfContained(node) ? speakNode(node, text) : addSpokenBrackets(speakNode(node, text));
}

function speakItems(items: readonly SyntaxNode[], text: string): string {
  return items.map((item) => speakNode(item, text)).join(', ');
}

function speakCollection(node: CollectionSyntax, text: string): string {
  const { kind, items } = node;
  if (items.length === 0) return 'empty set';
  if (node.brackets === null || items[0].kind === 'relation') return speakItems(items, text);
  if (!isMatrixSyntax(node)) return `${kind} ${speakItems(items, text)}, end ${kind}`;
  const rows = items.map(
    (row, index) => `row ${index + 1}: ${speakItems(row.kind === 'list' ? row.items : [row], text)}`,
  );
  return `matrix, ${rows.join('; ')}, end matrix`;
}

function speakChain({ first, links }: ChainSyntax, text: string): string {
  function speakChainOperand(operand: SyntaxNode, index: number): string {
    const isFractionPart = links[index]?.operator === '/' || links[index - 1]?.operator === '/';
    return operand.kind === 'group' && isFractionPart && links.length === 1
      ? speakOperand(operand, text)
      : speakNode(operand, text);
  }
  const words = links.flatMap((link, index) => {
    // "5 x" needs no "times", but "1 over 2 x" and "e to the power x y" would be misheard.
    const previous = links[index - 1]?.operand ?? first;
    const omitsOperator =
      isImplicitLink(link) &&
      links[index - 1]?.operator !== '/' &&
      ['number', 'name', 'sign', 'invalid'].includes(previous.kind);
    return [...(omitsOperator ? [] : [OPERATOR_WORDS[link.operator]]), speakChainOperand(link.operand, index + 1)];
  });
  return [speakChainOperand(first, 0), ...words].join(' ');
}

function speakPower({ base, exponent }: PowerSyntax, text: string): string {
  const exponentSpeech = speakOperand(exponent, text);
  const power = EXPONENT_WORDS.get(exponentSpeech) ?? `to the power ${exponentSpeech}`;
  return `${speakNode(base, text)}${base.kind === 'call' ? ', all' : ''} ${power}`;
}

function speakCall({ callee, args, primeCount, direction }: CallSyntax, text: string): string {
  const speakArgument = (index: number) => speakNode(args[index], text);
  switch (`${callee.name}/${args.length}`) {
    case 'root/2':
      return `root ${speakArgument(1)} of ${speakOperand(args[0], text)}`;
    case 'log/2':
      return `log base ${speakArgument(1)} of ${speakOperand(args[0], text)}`;
    case 'nCr/2':
      return `${speakOperand(args[0], text)} choose ${speakOperand(args[1], text)}`;
    case 'diff/2':
      return `derivative with respect to ${speakArgument(1)} of ${speakOperand(args[0], text)}`;
    case 'integrate/2':
      return `integral of ${speakArgument(0)} d ${speakArgument(1)}`;
    case 'integrate/4':
      return `integral from ${speakArgument(2)} to ${speakArgument(3)} of ${speakArgument(0)} d ${speakArgument(1)}`;
    case 'limit/3': {
      const side = direction === null ? '' : ` from the ${direction.sign === '+' ? 'right' : 'left'}`;
      return `limit as ${speakArgument(1)} approaches ${speakArgument(2)}${side} of ${speakOperand(args[0], text)}`;
    }
    case 'sum/4':
    case 'product/4':
      return `${callee.name} for ${speakArgument(1)} from ${speakArgument(2)} to ${speakArgument(3)} of ${speakOperand(args[0], text)}`;
  }
  if (VERB_NAMES.has(callee.name)) return `${callee.name} ${speakItems(args, text)}`;
  const name = (callee.role === 'builtin' && FUNCTION_WORDS[callee.name]) || speakName(callee.name);
  const operand = args.length === 1 ? speakOperand(args[0], text) : addSpokenBrackets(speakItems(args, text));
  return name + ' prime'.repeat(primeCount) + (args.length === 0 ? '' : ` of ${operand}`);
}

/** `text` is the input that `node` was parsed from. */
export function speakNode(node: SyntaxNode, text: string): string {
  switch (node.kind) {
    case 'number':
      return node.literal.replace('e', ' times 10 to the power ').replace('-', 'minus ');
    case 'vulgarFraction':
      return `${node.numerator} over ${node.denominator}`;
    case 'name':
      return speakName(node.name);
    case 'placeholder':
      return 'empty box';
    case 'invalid':
      return text.slice(node.span.start, node.span.end).slice(0, MAX_INVALID_LENGTH);
    case 'group':
      return addSpokenBrackets(speakNode(node.content, text));
    case 'list':
    case 'set':
      return speakCollection(node, text);
    case 'sign':
      return `${OPERATOR_WORDS[node.operator]} ${speakNode(node.operand, text)}`;
    case 'postfix':
      return `${speakNode(node.operand, text)} ${OPERATOR_WORDS[node.operator]}`;
    case 'power':
      return speakPower(node, text);
    case 'polar':
      return `${speakNode(node.modulus, text)} at angle ${speakOperand(node.angle, text)}`;
    case 'call':
      return speakCall(node, text);
    case 'derivative': {
      const order = node.order === 1 ? '' : ` of order ${node.order}`;
      return `derivative${order} with respect to ${speakNode(node.variable, text)} of ${speakOperand(node.operand, text)}`;
    }
    case 'differential':
      return 'the differential';
    case 'assignment':
      return `${speakNode(node.target, text)} is defined as ${speakNode(node.body, text)}`;
    default:
      return speakChain(node, text);
  }
}

/** Reads any input, result or step aloud, for screen readers: `x^2-5x+6` is "x squared minus 5 x plus 6". */
export function formatSpeech(
  text: string,
  definitions: readonly DefinitionSignature[] = [],
  params?: readonly string[],
): string {
  const options = { definitions, params, maxLength: MAX_DEFINITION_BODY_LENGTH };
  const phrases = text.split(PROSE_WORD).map((segment, index) => {
    const isMath = index % 2 === 0 && segment.trim() !== '';
    return isMath ? speakNode(parseInput(segment, options).tree, segment) : segment.trim();
  });
  return phrases.filter((phrase) => phrase !== '').join(' ');
}
