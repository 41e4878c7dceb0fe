import { ScrollView, StyleSheet } from 'react-native';

import { EmptyView } from '@/components/feedback/EmptyView';
import { StepList } from '@/components/step-list/StepList';
import { useCalculatorStore } from '@/stores/hooks';

/** The steps of the live result, under the display of a tablet. */
export function LiveSteps() {
  const result = useCalculatorStore(({ evaluation }) => (evaluation.result.status === 'ok' ? evaluation.result : null));
  return (
    <ScrollView style={styles.viewport} contentContainerStyle={styles.content}>
      {result === null ? (
        <EmptyView icon="footsteps-outline" title="Steps appear here" hint="They follow the result as you type." />
      ) : (
        <StepList result={result} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { flexGrow: 1 },
});
