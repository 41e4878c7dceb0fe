/** The built-ins that have a notation of their own on paper. Their name, brackets and commas are not drawn. */
import type { BuiltinName } from '@/engine/builtins/functions';

import type { CallSyntax, SyntaxNode } from '../types';
import {
  addImpliedBrackets,
  createStop,
  createSuperscript,
  createTemplateFence,
  createTemplateSymbol,
  layOutSlot,
  ROUND_DELIMITERS,
  THIN_SPACE,
} from './create';
import type { Delimiters, LayoutContext, LayoutNode, Row } from './types';

interface Template {
  readonly argumentCounts: readonly number[];
  readonly layOut: (call: CallSyntax, context: LayoutContext) => Row;
}

const DIFFERENTIAL = createTemplateSymbol('d');

export function createDerivativeOperator(variable: Row, order: number): LayoutNode {
  const exponent = order === 1 ? [] : [createSuperscript([createTemplateSymbol(String(order))])];
  return {
    kind: 'fraction',
    numerator: [DIFFERENTIAL, ...exponent],
    denominator: [DIFFERENTIAL, ...variable, ...exponent],
  };
}

/** The trailing space keeps the caret at the end of the body apart from the caret after the template. */
function layOutBody(body: SyntaxNode, context: LayoutContext): Row {
  const row = context.layOutNode(body);
  return [...(body.kind === 'sum' || body.kind === 'relation' ? addImpliedBrackets(row) : row), THIN_SPACE];
}

function createRadicalTemplate(argumentCount: number, fixedDegree: Row): Template {
  return {
    argumentCounts: [argumentCount],
    layOut({ args: [radicand, degree], brackets }, context) {
      const radicandRow = brackets === null ? layOutSlot(radicand, context) : context.layOutNode(radicand);
      return [{ kind: 'radical', radicand: radicandRow, degree: degree ? context.layOutNode(degree) : fixedDegree }];
    },
  };
}

function createFenceTemplate(delimiters: Delimiters): Template {
  return {
    argumentCounts: [1],
    layOut({ args, brackets }, context) {
      const fence = createTemplateFence(delimiters, context.layOutNode(args[0]));
      return [brackets?.close === null ? { ...fence, implied: 'close' } : fence];
    },
  };
}

function createRangeTemplate(latex: '\\sum' | '\\prod'): Template {
  return {
    argumentCounts: [4],
    layOut({ args: [body, ...range] }, context) {
      const [index, lowerBound, upper] = range.map(context.layOutNode);
      const lower = [...index, createTemplateSymbol('=', 'relation'), ...lowerBound];
      return [{ kind: 'largeOperator', latex, lower, upper }, ...layOutBody(body, context)];
    },
  };
}

const TEMPLATES: Partial<Record<BuiltinName, Template>> = {
  sqrt: createRadicalTemplate(1, []),
  cbrt: createRadicalTemplate(1, [createTemplateSymbol('3')]),
  root: createRadicalTemplate(2, []),
  abs: createFenceTemplate(['|', '|']),
  floor: createFenceTemplate(['\\lfloor ', '\\rfloor ']),
  ceil: createFenceTemplate(['\\lceil ', '\\rceil ']),
  sum: createRangeTemplate('\\sum'),
  product: createRangeTemplate('\\prod'),
  nCr: {
    argumentCounts: [2],
    layOut: ({ args }, context) => [
      createTemplateFence(ROUND_DELIMITERS, [{ kind: 'table', rows: args.map((node) => [context.layOutNode(node)]) }]),
    ],
  },
  diff: {
    argumentCounts: [2],
    layOut: ({ args: [body, variable] }, context) => [
      createDerivativeOperator(context.layOutNode(variable), 1),
      createTemplateFence(ROUND_DELIMITERS, context.layOutNode(body)),
    ],
  },
  integrate: {
    argumentCounts: [1, 2, 4],
    layOut({ args: [body, ...rest] }, context) {
      const [variable, lower = [], upper = []] = rest.map((node) => layOutSlot(node, context));
      const isVariableInBody = rest.length === 0 || rest[0].span.start < body.span.end;
      const differential = isVariableInBody ? [] : [DIFFERENTIAL, ...variable];
      return [
        { kind: 'largeOperator', latex: '\\int', lower, upper },
        ...layOutBody(body, context),
        ...differential,
        THIN_SPACE,
      ];
    },
  },
  limit: {
    argumentCounts: [3],
    layOut({ args: [body, variable, point], direction }, context) {
      const lower = [
        ...context.layOutNode(variable),
        createTemplateSymbol('\\to ', 'relation'),
        ...context.layOutNode(point),
      ];
      if (direction !== null) {
        const sign = { ...createTemplateSymbol(direction.sign), span: direction.span };
        lower.push(createSuperscript([sign]), createStop(direction.span.end));
      }
      return [{ kind: 'largeOperator', latex: '\\lim', lower, upper: [] }, ...layOutBody(body, context)];
    },
  },
};

/** Returns null when `call` is drawn as `name(arguments)`. */
export function findTemplate({ callee, args }: CallSyntax): Template | null {
  const template = callee.role === 'builtin' ? TEMPLATES[callee.name] : undefined;
  return template?.argumentCounts.includes(args.length) ? template : null;
}
