import { StyleSheet, View } from 'react-native';

import { getActiveHint } from '@/editor/inspect';
import type { Evaluation } from '@/stores/calculator/live-evaluator';
import { useCalculatorStore } from '@/stores/hooks';

import { ErrorOutput } from './ErrorOutput';
import { IdleOutput } from './IdleOutput';
import { Notice } from './Notice';
import { OutputStatus } from './OutputStatus';
import { ResultOutput, type ResultOutputProps } from './ResultOutput';
import { TemplateHint } from './TemplateHint';
import { WorkingIndicator } from './WorkingIndicator';

type OutputAreaProps = Omit<ResultOutputProps, 'evaluation'>;

/** The part of the display under the input. Only a long error message makes it taller than `size`. */
export function OutputArea(props: OutputAreaProps) {
  const isFinished = useCalculatorStore((state) => state.isFinished);
  const hasNotice = useCalculatorStore((state) => state.definitionError !== null || hasVisibleError(state.evaluation));
  const isSaved = props.isSaved && isFinished;
  return (
    <View style={[styles.area, { minHeight: props.size.height }]}>
      <OutputContent {...props} isSaved={isSaved} />
      {!hasNotice && <OutputStatus isSaved={isSaved} />}
    </View>
  );
}

function OutputContent(props: OutputAreaProps) {
  const evaluation = useCalculatorStore((state) => state.evaluation);
  const definitionError = useCalculatorStore((state) => state.definitionError);
  const editor = useCalculatorStore((state) => state.editor);
  const { input, result, definitions, isLive } = evaluation;

  if (definitionError !== null) {
    return <Notice shouldShake tone="error" title={definitionError.title} hint={definitionError.message} />;
  }
  if (result.status === 'idle') return <IdleOutput size={props.size} />;
  if (result.status === 'ok') return <ResultOutput {...props} evaluation={evaluation} />;
  if (hasVisibleError(evaluation)) return <ErrorOutput evaluation={evaluation} />;
  const hint = getActiveHint(editor, definitions);
  if (hint !== null) return <TemplateHint hint={hint} />;
  return result.status === 'evaluating' && <WorkingIndicator key={input} isLive={isLive} />;
}

/** Unfinished input is an error only once the user asks for its result. */
function hasVisibleError({ result, isLive }: Evaluation): boolean {
  return result.errorMessage !== null && !(isLive && result.errorCategory === 'incomplete');
}

const styles = StyleSheet.create({
  area: { maxHeight: '75%', justifyContent: 'center' },
});
