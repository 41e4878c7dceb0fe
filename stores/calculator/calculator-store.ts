import { createStore, type StoreApi } from 'zustand/vanilla';

import { applyCommand, createEditorState } from '@/editor/state';
import type { EditorCommand } from '@/editor/types';
import { IDLE_RESULT, type StoredValue } from '@/engine/protocol';
import { createOverwritingCandidate, findOverwrittenDefinition } from '@/lib/definitions/overwrite';
import type { Engine } from '@/lib/engine/types';
import { createDefinitionCommand, createValueCommand } from '@/lib/insertion/commands';

import type { HistoryState } from '../history-store';
import { getDefinitionToSave, usesAnswer } from './answer';
import type { CalculatorState, CommitOutcome } from './calculator-state';
import { needsLeftOperand, resolveContinuation } from './continuation';
import { type ContextStores, readEvaluationContext } from './evaluation-context';
import { createLiveEvaluator, type Evaluation } from './live-evaluator';

interface CalculatorStoreOptions extends ContextStores {
  engine: Engine;
  history: StoreApi<HistoryState>;
}

export function createCalculatorStore(options: CalculatorStoreOptions) {
  const { engine, settings, definitions, draft, history } = options;
  /** `Ans` as the input reads it. A commit changes `Ans`, which must not change the result on display. */
  let inputAnswer = draft.getState().draft.answer;
  let committedEvaluation: Evaluation | null = null;
  /** The answers that were shown as decimals. A stored fraction, such as that of `0.1/3`, does not record this. */
  const decimalAnswers = new WeakSet<StoredValue>();

  const store: StoreApi<CalculatorState> = createStore<CalculatorState>()((set, get) => ({
    editor: createEditorState(draft.getState().draft.input),
    evaluation: { ...readEvaluationContext(options), input: '', result: IDLE_RESULT, isLive: true },
    prefersDecimal: false,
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
    onChange: publishEvaluation,
  });

  function decideDecimalPreference(evaluation: Evaluation): boolean {
    const { status, exact, approx, prefersDecimal } = evaluation.result;
    // Between two results the toggle stays where it is, instead of sliding back and forth on each keystroke.
    if (status !== 'ok' && status !== 'idle') return store.getState().prefersDecimal;
    if (exact === '' || approx === null) return false;
    return prefersDecimal || (inputAnswer !== null && decimalAnswers.has(inputAnswer) && usesAnswer(evaluation));
  }

  function publishEvaluation(evaluation: Evaluation) {
    store.setState({
      evaluation,
      prefersDecimal: decideDecimalPreference(evaluation),
      isFinished: false,
      definitionError: null,
      conflictingDefinition: null,
    });
  }

  function runCommand(command: EditorCommand) {
    const { editor, evaluation, isFinished } = store.getState();
    const { definitions: scope } = readEvaluationContext(options);
    const startsFromAnswer = editor.text === '' && draft.getState().draft.answer !== null && needsLeftOperand(command);
    const hasAnswer = startsFromAnswer || evaluation.result.storedValue !== null;
    const resolvedCommand =
      isFinished || startsFromAnswer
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
    if (answer === null) return;
    if (store.getState().prefersDecimal) decimalAnswers.add(answer);
    draft.getState().patchDraft({ answer });
  }

  async function commitInput(): Promise<CommitOutcome> {
    // Repeating "=" on `Ans*2` applies it to the new `Ans`, as on a pocket calculator.
    if (store.getState().evaluation === committedEvaluation && usesAnswer(committedEvaluation)) handleInputChange();
    const evaluation = await evaluateInput();
    if (evaluation === null || evaluation.result.status === 'idle') return 'pending';
    if (evaluation.result.status !== 'ok') return 'rejected';
    if (evaluation === committedEvaluation) {
      markFinished(evaluation);
      return 'saved';
    }
    const definition = getDefinitionToSave(evaluation);
    const conflictingDefinition =
      definition && findOverwrittenDefinition(definition, definitions.getState().definitions);
    store.setState({ conflictingDefinition });
    return conflictingDefinition === null ? saveEvaluation(evaluation) : 'pending';
  }

  function saveEvaluation(evaluation: Evaluation): CommitOutcome {
    const definition = getDefinitionToSave(evaluation);
    if (definition !== null) {
      const definitionError = definitions
        .getState()
        .saveDefinition(createOverwritingCandidate(definition, definitions.getState().definitions));
      // Saving schedules a new evaluation, which would only repeat this one.
      evaluator.cancelEvaluation();
      publishEvaluation(evaluation);
      store.setState({ definitionError });
      if (definitionError !== null) return 'rejected';
    }
    markFinished(evaluation);
    if (!history.getState().addEntry(evaluation)) return 'rejected';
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
