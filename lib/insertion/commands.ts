import { createCallTemplate } from '@/constants/templates';
import type { EditorCommand } from '@/editor/types';
import type { AngleMode, EngineDefinition, StoredValue } from '@/engine/protocol';

import { convertAngleMode } from './angle-mode';

/** Returns the command that inserts `value` into an input that is read in `angleMode`. */
export function createValueCommand(value: StoredValue, angleMode: AngleMode): EditorCommand {
  return { type: 'insertValue', text: convertAngleMode(value, angleMode) };
}

/** Returns the command that inserts a definition's name, with one empty box for each parameter. */
export function createDefinitionCommand({ name, params }: Pick<EngineDefinition, 'name' | 'params'>): EditorCommand {
  return { type: 'insert', text: params.length === 0 ? name : createCallTemplate(name, params.length) };
}
