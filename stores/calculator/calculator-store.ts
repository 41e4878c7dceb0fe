import { createStore, type StoreApi } from 'zustand/vanilla';

import { applyCommand, createEditorState } from '@/editor/state';
import type { EditorCommand, EditorState } from '@/editor/types';
import { type EngineDefinition, IDLE_RESULT, type ResultAction, type StoredValue } from '@/engine/protocol';
import { collectUsedDefinitions } from '@/lib/definitions/dependencies';
import { type DefinitionCandidate, type DefinitionError, validateDefinition } from '@/lib/definitions/validate';
import type { Engine } from '@/lib/engine/types';
import { createDefinitionCommand, createValueCommand } from '@/lib/insertion/commands';
import type { Definition } from '@/lib/storage/definitions-format';

import type { HistoryState } from '../history-store';
import { resolveContinuation } from './continuation';
import { ANSWER_NAME, type ContextStores, readEvaluationContext } from './evaluation-context';
import { createLiveEvaluator, type Evaluation } from './live-evaluator';

/** `pending` is a commit that was superseded, had no input, or waits for a confirmation. */
export type CommitOutcome = 'saved' | 'refused' | 'pending';

export interface CalculatorState {
  editor: EditorState;
  /** Always belongs to the current input, settings and definitions. */
  evaluation: Evaluation;
  /** True from a commit, M+ or M− until the next command, which may start a new input. */
  isFinished: boolean;
  /** The reason why the `:=` definition of `evaluation` was not saved. */
  definitionError: DefinitionError | null;
  /** The definition that a commit would overwrite, while the user is asked about it. */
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

interface CalculatorStoreOptions extends ContextStores {
  engine: Engine;
  history: StoreApi<HistoryState>;
}

export function createCalculatorStore(options: CalculatorStoreOptions) {
  const { engine, settings, definitions, draft, history } = options;
  /** `Ans` as the input reads it. A commit changes `Ans`, which must not change the result on display. */
  let inputAnswer = draft.getState().draft.answer;
  let committedEvaluation: Evaluation | null = null;

  const store: StoreApi<CalculatorState> = createStore<CalculatorState>()((set, get) => ({
    editor: createEditorState(draft.getState().draft.input),
    evaluation: { ...readEvaluationContext(options), input: '', result: IDLE_RESULT, isLive: true },
    isFinished: false,
    definitionError: null,
    conflictingDefinition: null,

    runCommand,
    loadInput,
    insertText(text) {
      if (get().isFinished || get().editor.text.trim() === '') loadInput(text);
      else runCommand({ type: 'insertValue', text });
    },
    insertValue: (value) => runCommand(createValueCommand(value, settings.getState().settings.angleMode)),
    insertDefinition: (definition) => runCommand(createDefinitionCommand(definition)),
    runResultAction(action) {
      if (action.type === 'replaceInput') loadInput(action.input);
      else settings.getState().patchSettings({ angleMode: action.angleMode });
    },
    evaluateInput,
    async finishInput() {
      const evaluation = await evaluateInput();
      if (evaluation?.result.storedValue) markFinished(evaluation);
      return evaluation;
    },
    commitInput,
    confirmOverwrite() {
      if (get().conflictingDefinition === null) return 'pending';
      set({ conflictingDefinition: null });
      return saveEvaluation(get().evaluation);
    },
    cancelOverwrite: () => set({ conflictingDefinition: null }),
  }));

  const evaluator = createLiveEvaluator({
    engine,
    getRequest: () => ({ ...readEvaluationContext(options, inputAnswer), input: store.getState().editor.text }),
    onChange: (evaluation) =>
      store.setState({ evaluation, isFinished: false, definitionError: null, conflictingDefinition: null }),
  });

  function runCommand(command: EditorCommand) {
    const { editor, evaluation, isFinished } = store.getState();
    const { definitions: scope } = readEvaluationContext(options);
    const hasAnswer = evaluation.result.storedValue !== null;
    const resolvedCommand = isFinished
      ? resolveContinuation(command, { editor, hasAnswer, definitions: scope })
      : command;
    const nextEditor = applyCommand(editor, resolvedCommand, scope);
    store.setState({ editor: nextEditor, isFinished: false });
    const isNewInput = resolvedCommand !== command;
    if (isNewInput || nextEditor.text !== editor.text) handleInputChange();
  }

  function loadInput(text: string) {
    const { definitions: scope } = readEvaluationContext(options);
    store.setState({ editor: applyCommand(store.getState().editor, { type: 'replace', text }, scope) });
    handleInputChange();
  }

  function handleInputChange() {
    inputAnswer = draft.getState().draft.answer;
    draft.getState().patchDraft({ input: store.getState().editor.text });
    evaluator.scheduleEvaluation();
  }

  async function evaluateInput(): Promise<Evaluation | null> {
    const { evaluation } = store.getState();
    return evaluation.result.status === 'ok' ? evaluation : evaluator.evaluateImmediately();
  }

  function markFinished(evaluation: Evaluation) {
    store.setState({ isFinished: true });
    const answer = evaluation.result.storedValue;
    if (answer !== null) draft.getState().patchDraft({ answer });
  }

  async function commitInput(): Promise<CommitOutcome> {
    // Repeating "=" on `Ans*2` applies it to the new `Ans`, as on a pocket calculator.
    if (store.getState().evaluation === committedEvaluation && usesAnswer(committedEvaluation)) handleInputChange();
    const evaluation = await evaluateInput();
    if (evaluation === null || evaluation.result.status === 'idle') return 'pending';
    if (evaluation.result.status !== 'ok') return 'refused';
    if (evaluation === committedEvaluation) {
      markFinished(evaluation);
      return 'saved';
    }
    const conflictingDefinition = findConflict(evaluation.result.definition);
    store.setState({ conflictingDefinition });
    return conflictingDefinition === null ? saveEvaluation(evaluation) : 'pending';
  }

  function findSavedDefinition(name: string) {
    return definitions.getState().definitions.find((definition) => definition.name === name);
  }

  function createCandidate(definition: EngineDefinition): DefinitionCandidate {
    const savedDefinition = findSavedDefinition(definition.name);
    return { ...definition, id: savedDefinition?.id, description: savedDefinition?.description };
  }

  /** An invalid definition overwrites nothing, so it has no conflict. */
  function findConflict(definition: EngineDefinition | null): Definition | null {
    if (definition === null) return null;
    const errors = validateDefinition(createCandidate(definition), definitions.getState().definitions);
    return errors.length === 0 ? (findSavedDefinition(definition.name) ?? null) : null;
  }

  function saveEvaluation(evaluation: Evaluation): CommitOutcome {
    const { definition } = evaluation.result;
    if (definition !== null) {
      const definitionError = definitions.getState().saveDefinition(createCandidate(definition));
      // Saving schedules a new evaluation, which would only repeat this one.
      evaluator.cancelEvaluation();
      store.setState({ evaluation, definitionError });
      if (definitionError !== null) return 'refused';
    }
    markFinished(evaluation);
    if (!history.getState().addEntry(evaluation)) return 'refused';
    committedEvaluation = evaluation;
    draft.getState().patchDraft({ input: '' });
    return 'saved';
  }

  definitions.subscribe(evaluator.scheduleEvaluation);
  settings.subscribe(({ settings: next }, { settings: previous }) => {
    if (next.angleMode !== previous.angleMode || next.precision !== previous.precision) evaluator.scheduleEvaluation();
  });
  evaluator.scheduleEvaluation();
  return store;
}

function usesAnswer({ input, definitions }: Evaluation): boolean {
  return collectUsedDefinitions(input, definitions).some(({ name }) => name === ANSWER_NAME);
}
