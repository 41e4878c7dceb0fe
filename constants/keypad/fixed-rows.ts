import { createMathKey, type KeyDefinition, type KeyVariant } from './keys';

function createCharacterKey(
  variant: KeyVariant,
  character: string,
  label = character,
  text = character,
): KeyDefinition {
  return { label, character, variant, action: { type: 'insert', text } };
}

function createDigitKeys(digits: string): KeyDefinition[] {
  return [...digits].map((digit) => createCharacterKey('numeric', digit));
}

const OPEN_BRACKET_KEY = createCharacterKey('arithmetic', '(', 'Open bracket');
const CLOSE_BRACKET_KEY = createCharacterKey('arithmetic', ')', 'Close bracket');
const PLUS_KEY = createCharacterKey('arithmetic', '+', 'Plus');
const MINUS_KEY = createCharacterKey('arithmetic', '−', 'Minus', '-');
export const TIMES_KEY = createCharacterKey('arithmetic', '×', 'Times', '*');
export const EQUALS_SIGN_KEY = createCharacterKey('symbol', '=', 'Equation');

export const EDITING_KEYS: readonly KeyDefinition[] = [
  { label: 'Move left', icon: 'arrow-back', variant: 'editing', action: { type: 'moveLeft' }, isRepeatable: true },
  { label: 'Move right', icon: 'arrow-forward', variant: 'editing', action: { type: 'moveRight' }, isRepeatable: true },
  {
    label: 'Delete',
    icon: 'backspace-outline',
    variant: 'editing',
    action: { type: 'deleteBackward' },
    isRepeatable: true,
  },
];

export const DIGIT_ROWS: readonly (readonly KeyDefinition[])[] = [
  [
    { ...createMathKey('x', 'x', 'x'), variant: 'symbol' },
    ...createDigitKeys('789'),
    OPEN_BRACKET_KEY,
    CLOSE_BRACKET_KEY,
  ],
  [
    { ...createMathKey('▢^▢', 'Power', '^'), caption: 'power', variant: 'symbol' },
    ...createDigitKeys('456'),
    TIMES_KEY,
    createCharacterKey('arithmetic', '÷', 'Divide', '/'),
  ],
  [
    { ...createMathKey('▢{=}▢', 'Equation', '='), caption: 'equation', variant: 'symbol' },
    ...createDigitKeys('123'),
    PLUS_KEY,
    MINUS_KEY,
  ],
];

/** The bottom row, which one of the submit keys completes. */
export const BOTTOM_KEYS: readonly KeyDefinition[] = [
  { label: 'Keyboard', text: 'abc', variant: 'editing', action: { type: 'showKeyboard' } },
  createCharacterKey('editing', ',', 'Comma'),
  ...createDigitKeys('0'),
  createCharacterKey('numeric', '.', 'Decimal point'),
];

const SUBMIT_KEY_BASE = { variant: 'commit', columnSpan: 2, action: { type: 'submit' } } as const;
export const COMMIT_KEY: KeyDefinition = { ...SUBMIT_KEY_BASE, label: 'Calculate', character: '=' };
export const NEXT_CELL_KEY: KeyDefinition = {
  ...SUBMIT_KEY_BASE,
  label: 'Next',
  text: 'Next',
  icon: 'return-down-forward',
};

/** The symbols that a system keyboard keeps on another page. */
export const SYMBOL_KEYS: readonly KeyDefinition[] = [
  OPEN_BRACKET_KEY,
  CLOSE_BRACKET_KEY,
  createCharacterKey('arithmetic', '^', 'Power'),
  createCharacterKey('arithmetic', '/', 'Divide'),
  PLUS_KEY,
  MINUS_KEY,
];
