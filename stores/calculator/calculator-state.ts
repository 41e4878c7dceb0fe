import type { EditorCommand, EditorState } from '@/editor/types';
import type { EngineDefinition, ResultAction, StoredValue } from '@/engine/protocol';
import type { DefinitionError } from '@/lib/definitions/validate';
import type { Definition } from '@/lib/storage/definitions-format';

import type { Evaluation } from './live-evaluator';

/** `pending` is a commit that was superseded, had no input, or waits for a confirmation. */
export type CommitOutcome = 'saved' | 'rejected' | 'pending';

export interface CalculatorState {
  editor: EditorState;
  /** Always belongs to the current input, settings and definitions. */
  evaluation: Evaluation;
  /** True when the result starts on Decimal: `result.prefersDecimal` is set, or the input uses an `Ans` that did. */
  prefersDecimal: boolean;
  /** True from a commit, M+ or M− until the next command, which may start a new input. */
  isFinished: boolean;
  /** The reason why the `:=` definition of `evaluation` was not saved. */
  definitionError: DefinitionError | null;
  /** The definition that a commit would overwrite, while its confirmation is open. */
  conflictingDefinition: Definition | null;

  runCommand(command: EditorCommand): void;
  /** Replaces the input, and evaluates it even when it is unchanged. Undo restores the previous input. */
  loadInput(text: string): void;
  /** Inserts an earlier input as one operand or, when no input is in progress, as the whole input. */
  insertText(text: string): void;
  insertValue(value: StoredValue): void;
  insertDefinition(definition: Pick<EngineDefinition, 'name' | 'params'>): void;
  runResultAction(action: ResultAction): void;
  /** Resolves to the result of the input, or to null when the input changes first. */
  evaluateInput(): Promise<Evaluation | null>;
  /** Like `evaluateInput`; a successful result also becomes `Ans`, and the next value key starts a new input. */
  finishInput(): Promise<Evaluation | null>;
  /** Finishes the input, saves its `:=` definition, and adds it to history. */
  commitInput(): Promise<CommitOutcome>;
  confirmOverwrite(): CommitOutcome;
  cancelOverwrite(): void;
}
