/** In `formatInput` the two matrices are input text; in `formatLatex` they are LaTeX. */
export interface Operands {
  matrix: string;
  otherMatrix: string;
  exponent: number;
}

export interface MatrixOperation {
  caption: string;
  /** The spoken name. */
  label: string;
  needsOtherMatrix?: boolean;
  formatInput(operands: Operands): string;
  formatLatex(operands: Operands): string;
}

function createBinaryOperation(label: string, operator: string, operatorLatex = operator): MatrixOperation {
  return {
    caption: label.toLowerCase(),
    label,
    needsOtherMatrix: true,
    formatInput: ({ matrix, otherMatrix }) => matrix + operator + otherMatrix,
    formatLatex: ({ matrix, otherMatrix }) => `${matrix}${operatorLatex} ${otherMatrix}`,
  };
}

export const OPERATION_ROWS: readonly (readonly MatrixOperation[])[] = [
  [
    {
      caption: 'det',
      label: 'Determinant',
      formatInput: ({ matrix }) => `det(${matrix})`,
      formatLatex: ({ matrix }) => `\\det ${matrix}`,
    },
    {
      caption: 'inverse',
      label: 'Inverse',
      formatInput: ({ matrix }) => `inverse(${matrix})`,
      formatLatex: ({ matrix }) => `${matrix}^{-1}`,
    },
    {
      caption: 'trace',
      label: 'Trace',
      formatInput: ({ matrix }) => `trace(${matrix})`,
      formatLatex: ({ matrix }) => `\\operatorname{tr}${matrix}`,
    },
    {
      caption: 'transpose',
      label: 'Transpose',
      formatInput: ({ matrix }) => `transpose(${matrix})`,
      formatLatex: ({ matrix }) => `${matrix}^{\\mathsf{T}}`,
    },
  ],
  [
    {
      caption: 'power',
      label: 'Power',
      formatInput: ({ matrix, exponent }) => `${matrix}^${exponent}`,
      formatLatex: ({ matrix, exponent }) => `${matrix}^{${exponent}}`,
    },
    createBinaryOperation('Plus', '+'),
    createBinaryOperation('Minus', '-'),
    createBinaryOperation('Multiply', '*', '\\times'),
  ],
];
