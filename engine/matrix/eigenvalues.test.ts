import { evaluateInput } from '@/test/engine-helpers';

describe('eigenvalues', () => {
  it.each([
    ['[[2,1],[1,2]]', '[1,3]'],
    ['[[5,1,2],[0,-1,3],[0,0,5]]', '[-1,5,5]'],
    ['[[3,1,1],[1,3,1],[1,1,3]]', '[2,2,5]'],
    ['[[0,2],[1,0]]', '[-sqrt(2),sqrt(2)]'],
    ['[[0,-1,0],[1,0,0],[0,0,7]]', '[7,i,-i]'],
    ['[[sqrt(3),1,0],[1,sqrt(3),0],[0,0,sqrt(2)]]', '[sqrt(3)-1,sqrt(2),1+sqrt(3)]'],
    ['[[i,1,0],[1,i,0],[0,0,2+i]]', '[-1+i,1+i,2+i]'],
    ['[[2,i],[-i,2]]', '[1,3]'],
  ])('lists those of %s with repeats, real ones first and ascending', (matrix, expected) => {
    expect(evaluateInput(`eigenvalues(${matrix})`).exact).toBe(expected);
  });

  it('gives the decimals of the roots of an irreducible cubic', () => {
    expect(evaluateInput('eigenvalues([[1,2,3],[4,5,6],[7,8,10]])', { precision: 6 }).approx).toBe(
      '[-0.90574,0.198247,16.7075]',
    );
  });

  it('shows the characteristic polynomial, its factors and its roots', () => {
    expect(evaluateInput('eigenvalues([[2,1],[1,2]])').steps.map((step) => step.rule)).toEqual([
      'Characteristic equation',
      'Expand the determinant',
      'Factor the polynomial',
      'The roots are the eigenvalues',
    ]);
  });
});

describe('eigenvectors', () => {
  it.each([
    ['[[2,1],[1,2]]', '[[-1,1],[1,1]]'],
    ['[[1,2],[3,2]]', '[[-1,1],[2,3]]'],
    ['[[3,1,1],[1,3,1],[1,1,3]]', '[[-1,1,0],[-1,0,1],[1,1,1]]'],
    ['[[cos(t),-sin(t)],[sin(t),cos(t)]]', '[[-i,1],[i,1]]'],
    ['[[a,1],[0,b]]', '[[1,0],[-1,a-b]]'],
    ['[[0,-1],[1,0]]', '[[i,1],[-i,1]]'],
  ])('lists those of %s in the order of the eigenvalues', (matrix, expected) => {
    expect(evaluateInput(`eigenvectors(${matrix})`).exact).toBe(expected);
  });

  it('lists only the independent vectors of a defective matrix', () => {
    expect(evaluateInput('eigenvectors([[2,1],[0,2]])').exact).toBe('[[1,0]]');
  });

  it('is numeric for the roots of an irreducible cubic', () => {
    // A companion matrix has the eigenvectors [1/λ², 1/λ, 1]. Here λ is 2cos(160°), 2cos(80°) and 2cos(40°).
    expect(evaluateInput('eigenvectors([[0,1,0],[0,0,1],[-1,3,0]])', { precision: 4 }).approx).toBe(
      '[[0.2831,-0.5321,1],[8.291,2.879,1],[0.426,0.6527,1]]',
    );
  });
});
