import type { MessageTable, RuleTable } from './types';

export const MATRIX_RULES = {
  addMatrices: { title: 'Combine matching entries' },
  scaleMatrix: { title: 'Multiply every entry by {factor}' },
  multiplyMatrices: { title: 'Multiply each row by each column', formula: '(AB)_{ij}=\\sum_k a_{ik}\\,b_{kj}' },
  multiplyRowByColumn: { title: 'Row {row} times column {column}' },
  simplifyEntries: { title: 'Work out each entry' },
  squareMatrix: { title: 'Square the matrix' },
  multiplyByBaseMatrix: { title: 'Multiply by {base} once more' },
  zerothMatrixPower: { title: 'Power 0 gives the identity matrix', formula: 'A^0=I' },
  negativeMatrixPower: { title: 'A negative power starts from the inverse', formula: 'A^{-n}=B^n,\\quad B=A^{-1}' },
  transposeMatrix: { title: 'Write each row as a column', formula: '(A^{\\mathsf{T}})_{ij}=a_{ji}' },
  matrixTrace: { title: 'Add the entries on the main diagonal' },
  dotProduct: { title: 'Multiply matching entries and add', formula: 'u\\cdot v=u_1v_1+\\dots+u_nv_n' },
  crossProduct: { title: 'Cross product', formula: 'u\\times v=[u_2v_3-u_3v_2,\\ u_3v_1-u_1v_3,\\ u_1v_2-u_2v_1]' },
  addSquaredEntries: { title: 'Add the squares of the entries' },
  vectorLength: { title: 'Take the square root', formula: '\\|v\\|=\\sqrt{|v_1|^2+\\dots+|v_n|^2}' },

  swapRows: { title: 'Swap rows {firstRow} and {secondRow}' },
  divideRow: { title: 'Make the pivot of row {row} equal to 1' },
  addRowMultiple: { title: 'Use row {sourceRow} to make a zero in row {row}' },
  clearColumn: { title: 'Use row {sourceRow} to make zeros in column {column}' },
  nonZeroDeterminant: { title: 'The determinant is not 0, so all the rows are independent' },
  fullRankRref: { title: 'Independent rows reduce to the identity matrix' },
  countPivots: { title: 'Count the rows that are not all zeros' },

  determinant: { title: 'Determinant' },
  twoByTwoDeterminant: {
    title: 'Determinant of a 2 × 2 matrix',
    formula: '\\begin{vmatrix}a&b\\\\c&d\\end{vmatrix}=ad-bc',
  },
  expandAlongRow: { title: 'Expand along row {row}', formula: '\\det A=\\sum_j(-1)^{i+j}\\,a_{ij}\\,M_{ij}' },
  evaluateMinors: { title: 'Work out each smaller determinant' },
  addCofactorTerms: { title: 'Multiply and add' },
  zeroRowDeterminant: { title: 'A row of zeros makes the determinant 0' },
  multiplyDiagonal: { title: 'Multiply the diagonal of the triangular matrix' },
  multiplyDiagonalAfterSwaps: { title: 'Multiply the diagonal, and change the sign for each row swap' },

  twoByTwoInverse: {
    title: 'Inverse of a 2 × 2 matrix',
    formula: '\\begin{bmatrix}a&b\\\\c&d\\end{bmatrix}^{-1}=\\frac{1}{ad-bc}\\begin{bmatrix}d&-b\\\\-c&a\\end{bmatrix}',
  },
  cofactorMatrix: { title: 'Find the cofactor of each entry', formula: 'C_{ij}=(-1)^{i+j}M_{ij}' },
  adjugateInverse: {
    title: 'Transpose the cofactors to get the adjugate',
    formula: 'A^{-1}=\\frac{1}{\\det A}\\,C^{\\mathsf{T}}',
  },
  divideByDeterminant: { title: 'Divide each entry by the determinant' },
  augmentWithIdentity: { title: 'Write the identity matrix beside A', formula: '[A\\mid I]\\to[I\\mid A^{-1}]' },
  readInverse: { title: 'The right half is the inverse' },

  triangularEigenvalues: { title: 'A triangular matrix has its eigenvalues on the diagonal' },
  characteristicEquation: { title: 'Characteristic equation', formula: '\\det(\\lambda I-A)=0' },
  expandCharacteristicPolynomial: { title: 'Expand the determinant' },
  factorCharacteristicPolynomial: { title: 'Factor the polynomial' },
  solveCharacteristicEquation: { title: 'The roots are the eigenvalues' },
  findEigenspace: { title: 'Solve for the eigenvectors', formula: '(A-\\lambda I)\\,v=0' },
  subtractEigenvalue: { title: 'Subtract the eigenvalue from the diagonal' },
} satisfies RuleTable;

export const MATRIX_MESSAGES = {
  singularMatrix: 'Matrix is singular',
  matrixExpected: '{name} needs a matrix, such as [[1,2],[3,4]].',
  vectorExpected: '{name} needs vectors, such as [1,2,3].',
  unequalRowLengths: 'Every row needs the same number of entries: row 1 has {firstLength}, but row {row} has {length}.',
  invalidMatrixCell: 'Each entry of a matrix or vector must be a single, finite value.',
  matrixTooLarge: 'A matrix can have up to {limit} rows and {limit} columns.',
  squareMatrixExpected: '{name} needs a square matrix, but this is {shape}.',
  matrixSumMismatch: "Can't add or subtract {leftShape} and {rightShape}.",
  matrixProductMismatch: "Can't multiply {leftShape} by {rightShape}.",
  ambiguousVectorProduct: 'To multiply two vectors, use dot(u,v) or cross(u,v).',
  dotProductMismatch: "Can't take the dot product of {leftShape} and {rightShape}.",
  crossProductMismatch: 'cross needs two vectors of length 3, but these are {leftShape} and {rightShape}.',
  integerMatrixPowerExpected: 'The power of a matrix must be a whole number.',
  matrixExponent: "An exponent can't be a matrix or a vector.",
  invalidIdentitySize: 'identity needs a whole number from 1 to {limit}.',
  assumesNonZeroPivot: 'This holds when {pivot} is not 0.',
  frobeniusNorm: 'For a matrix, this is the Frobenius norm.',
  eigenvaluesUnsolved: "Surd couldn't find the eigenvalues of this matrix.",
  eigenvectorsUnsolved: "Surd couldn't find the eigenvectors of this matrix.",
} satisfies MessageTable;

/** Phrases that fill the parameters of `MATRIX_MESSAGES`. */
export const MATRIX_PHRASES = {
  power: 'A power',
  scalar: 'a single value',
  describeVector: (length: number) => `a vector of length ${length}`,
  describeMatrix: (rowCount: number, columnCount: number) =>
    `${rowCount === 8 ? 'an' : 'a'} ${rowCount}×${columnCount} matrix`,
};
