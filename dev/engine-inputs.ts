/** A reducible polynomial in several variables, which loads the CAS script. */
export const CAS_INPUT = 'factor(x^3-7x*y^2+6y^3)';

/** 729 million terms with no closed form, which outlast any budget. */
export const NON_TERMINATING_INPUT = 'sum(sum(sum(gcd(a,b+k),a,1,900),b,1,900),k,1,900)';
