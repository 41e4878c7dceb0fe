import { BUILTIN_CONSTANTS, type ConstantName } from '@/engine/builtins/constants';
import { BUILTIN_FUNCTIONS, type BuiltinName } from '@/engine/builtins/functions';

import { createBuiltinTemplate } from '../templates';

export type KeyVariant = 'numeric' | 'arithmetic' | 'symbol' | 'template' | 'editing' | 'link' | 'commit' | 'empty';

export type KeyAction =
  | { type: 'insert'; text: string }
  | { type: 'moveLeft' | 'moveRight' | 'deleteBackward' }
  | { type: 'submit' }
  | { type: 'showKeyboard' }
  | { type: 'showMore' }
  | { type: 'toggleSecondFunctions' }
  | { type: 'openMatrixEditor' };

type KeyIconName =
  | 'arrow-back'
  | 'arrow-forward'
  | 'backspace-outline'
  | 'chevron-up'
  | 'grid-outline'
  | 'keypad'
  | 'return-down-forward';

/** What a key shows: an icon, math or text, over an optional caption. */
export interface KeyFace {
  /** The spoken name. */
  label: string;
  variant: KeyVariant;
  icon?: KeyIconName;
  /** Each `▢` is drawn as a filled square. */
  latex?: string;
  /** A digit or an operator, in the large key type. */
  character?: string;
  text?: string;
  caption?: string;
  columnSpan?: number;
}

export interface KeyDefinition extends KeyFace {
  action: KeyAction;
  isRepeatable?: boolean;
}

export function createTextKey(text: string, label: string, template = text): KeyDefinition {
  return { label, text, variant: 'template', action: { type: 'insert', text: template } };
}

export function createMathKey(latex: string, label: string, template: string): KeyDefinition {
  return { label, latex, variant: 'template', action: { type: 'insert', text: template } };
}

export function createFunctionKey(name: BuiltinName, label = BUILTIN_FUNCTIONS[name].description): KeyDefinition {
  return createTextKey(name, label, createBuiltinTemplate(name));
}

export function createConstantKey(name: ConstantName): KeyDefinition {
  const { latex, description, aliases } = BUILTIN_CONSTANTS[name];
  return createMathKey(latex, description, aliases?.[0] ?? name);
}
