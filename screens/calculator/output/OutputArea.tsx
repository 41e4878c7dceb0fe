import { StyleSheet, View } from 'react-native';

import { getActiveHint } from '@/editor/inspect';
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
  const isSaved = props.isSaved && isFinished;
  return (
    <View style={[styles.area, { minHeight: props.size.height }]}>
      <OutputContent {...props} isSaved={isSaved} />
      <OutputStatus isSaved={isSaved} />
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

  const isUnfinished = isLive && result.errorCategory === 'incomplete';
  if (result.status !== 'evaluating' && !isUnfinished) return <ErrorOutput result={result} isLive={isLive} />;
  const hint = getActiveHint(editor, definitions);
  if (hint !== null) return <TemplateHint hint={hint} />;
  return isUnfinished ? null : <WorkingIndicator key={input} isLive={isLive} />;
}

const styles = StyleSheet.create({
  area: { maxHeight: '75%', justifyContent: 'center' },
});
