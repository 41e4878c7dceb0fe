/** The JSON-serializable types that cross the boundary between the app and the engine. */

export type AngleMode = 'DEG' | 'RAD';

/** A half-open range of UTF-16 indexes into the input. */
export interface SourceSpan {
  start: number;
  end: number;
}

/** A result kept for reuse in `Ans`, memory, a variable or history. */
export interface StoredValue {
  /** Valid input that names no definition. Several roots are a set; an antiderivative has no `+C`. */
  text: string;
  /** The angle mode in which `text` is read. */
  angleMode: AngleMode;
  /** True when the decimals in `text` are the established digits of a numeric-only result. */
  isApproximate?: boolean;
}

/** A name that the input may use. `Ans` is passed as a variable with the name `Ans`. */
export interface EngineDefinition {
  type: 'variable' | 'constant' | 'function';
  name: string;
  params: readonly string[];
  body: string;
  /** Set when `body` is a `StoredValue`; otherwise `body` is read in the angle mode of the request. */
  angleMode?: AngleMode;
  isApproximate?: boolean;
}

export interface EvaluateOptions {
  angleMode: AngleMode;
  /** Significant digits of `approx`, 2 to 30. */
  precision: number;
  budgetMs: number;
  definitions?: readonly EngineDefinition[];
  /** Also computes `forms` and `followUps`, which only Result Detail shows. */
  includeDetails?: boolean;
}

export const RESULT_KINDS = [
  'arithmetic',
  'equation',
  'derivative',
  'integral',
  'limit',
  'matrix',
  'set',
  'other',
] as const;
export type ResultKind = (typeof RESULT_KINDS)[number];

/** One piece of math as plain text and as LaTeX. */
export interface MathText {
  text: string;
  latex: string;
}

export interface Step {
  /** The name of the rule, in the user's words. */
  rule: string;
  expression: string;
  /** `expression` in LaTeX. The macro `\changed{…}` wraps each part that the step changed. */
  latex: string;
  /** The general formula of the rule. */
  formulaLatex: string | null;
  substeps: Step[];
}

export type ResultAction =
  | { type: 'setAngleMode'; label: string; angleMode: AngleMode }
  | { type: 'replaceInput'; label: string; input: string };

export interface ResultNote {
  message: string;
  action: ResultAction | null;
}

/** Describes the entry of `EvalResult.solutions` that has the same index. */
export interface SolutionDetail {
  /** The unknown; null for a system, whose `latex` names every unknown. */
  variableLatex: string | null;
  latex: string;
  approx: MathText | null;
  isApproximate: boolean;
  /** Null when the solution depends on a parameter. */
  domain: 'real' | 'complex' | null;
  multiplicity: number;
}

export type ResultFormType =
  | 'simplified'
  | 'factored'
  | 'expanded'
  | 'mixedNumber'
  | 'repeatingDecimal'
  | 'primeFactors'
  | 'polar'
  | 'intervalNotation';

export interface ResultForm extends MathText {
  type: ResultFormType;
}

/** `incomplete` input ends too early or has an empty template box; it is an error only on commit. */
export type ErrorCategory = 'incomplete' | 'syntax' | 'math' | 'unsolved';

export interface EvalResult {
  status: 'idle' | 'evaluating' | 'ok' | 'error' | 'timeout';
  /** Empty for a numeric-only result. Several solutions are a set; one solution stands alone. */
  exact: string;
  approx: string | null;
  solutions: string[];
  steps: Step[];
  errorMessage: string | null;

  kind: ResultKind;
  /** The exact result for display, such as `x=2,\ x=3`. Empty for a numeric-only result. */
  exactLatex: string;
  approxLatex: string | null;
  /** False when `approx` equals the exact value, so that it is shown with `=` and not `≈`. */
  isApproxRounded: boolean;
  /** True when `exact` is words, such as `No solution`, and not math. */
  isVerbal: boolean;
  /** True when the Exact/Decimal toggle starts on Decimal for this result. */
  prefersDecimal: boolean;
  solutionDetails: SolutionDetail[];
  /** The rows of a matrix result. */
  matrixCells: MathText[][] | null;
  /** Null when the result has no value to reuse, such as `No solution`. */
  storedValue: StoredValue | null;
  notes: ResultNote[];
  /** Forms of the result that differ from `exact`. */
  forms: ResultForm[];
  /** Next operations on a result, or corrections offered with an error, such as "Solve for x". */
  followUps: ResultAction[];
  /** The definition that `:=` input saves on commit. */
  definition: EngineDefinition | null;
  errorCategory: ErrorCategory | null;
  errorSpan: SourceSpan | null;
}

export const IDLE_RESULT: EvalResult = {
  status: 'idle',
  exact: '',
  approx: null,
  solutions: [],
  steps: [],
  errorMessage: null,
  kind: 'other',
  exactLatex: '',
  approxLatex: null,
  isApproxRounded: false,
  isVerbal: false,
  prefersDecimal: false,
  solutionDetails: [],
  matrixCells: null,
  storedValue: null,
  notes: [],
  forms: [],
  followUps: [],
  definition: null,
  errorCategory: null,
  errorSpan: null,
};

export const TIMEOUT_RESULT: EvalResult = {
  ...IDLE_RESULT,
  status: 'timeout',
  errorMessage: 'Taking too long — try simplifying.',
};
