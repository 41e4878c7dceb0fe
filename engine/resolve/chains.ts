import {
  createCall,
  createLogic,
  createNegation,
  createProduct,
  createQuotient,
  createRelation,
  createSum,
  ONE,
} from '@/engine/expression/create';
import type { Expression } from '@/engine/expression/types';
import type { ChainSyntax, ProductSyntax, SumSyntax, SyntaxNode } from '@/engine/syntax/types';

import type { Scope } from './types';

export function negateOperand(operand: Expression): Expression {
  if (operand.kind !== 'number' || operand.value.lte(0)) return createNegation(operand);
  return { ...operand, value: operand.value.neg(), literal: operand.literal && `-${operand.literal}` };
}

function isPercentage(node: SyntaxNode): boolean {
  if (node.kind === 'sign') return isPercentage(node.operand);
  return node.kind === 'postfix' && node.operator === '%';
}

/** A percentage added to a value is a share of that value: `200+10%` is `200*(1+10%)`. */
function buildSum({ first, links }: SumSyntax, [firstOperand, ...operands]: readonly Expression[]): Expression {
  let terms = [firstOperand];
  let hasOnlyPercentages = isPercentage(first);
  links.forEach((link, index) => {
    const term = link.operator === '-' ? negateOperand(operands[index]) : operands[index];
    if (isPercentage(link.operand) && !hasOnlyPercentages)
      terms = [createProduct(createSum(...terms), createSum(ONE, term))];
    else terms.push(term);
    hasOnlyPercentages &&= isPercentage(link.operand);
  });
  return createSum(...terms);
}

function buildProduct({ links }: ProductSyntax, [firstOperand, ...operands]: readonly Expression[]): Expression {
  // Each fraction is a factor of its own, so `2/3*3/4` is two fractions, as on paper.
  let fractions: Expression[] = [];
  let factors = [firstOperand];
  links.forEach(({ operator, operand: node }, index) => {
    const operand = operands[index];
    if (operator === '*') {
      if (node.kind !== 'differential') factors.push(operand);
    } else if (operator === '/' && factors.length > 0) {
      fractions.push(createQuotient(createProduct(...factors), operand));
      factors = [];
    } else {
      const dividend = createProduct(...fractions, ...factors);
      fractions = [operator === '/' ? createQuotient(dividend, operand) : createCall('mod', dividend, operand)];
      factors = [];
    }
  });
  return createProduct(...fractions, ...factors);
}

export function convertChain(chain: ChainSyntax, scope: Scope): Expression {
  const operands = [chain.first, ...chain.links.map((link) => link.operand)].map((node) =>
    scope.resolver.convertSyntax(node, scope),
  );
  switch (chain.kind) {
    case 'sum':
      return buildSum(chain, operands);
    case 'product':
      return buildProduct(chain, operands);
    case 'setOperation':
      return operands.reduce((left, right, index) => createCall(chain.links[index - 1].operator, left, right));
    case 'relation':
      return createLogic(
        'and',
        chain.links.map(({ operator }, index) => createRelation(operands[index], operator, operands[index + 1])),
      );
    case 'logic':
      return createLogic(chain.links[0].operator, operands);
  }
}
