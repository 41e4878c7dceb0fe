import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { EmptyView } from '@/components/feedback/EmptyView';
import { SectionLabel } from '@/components/list/SectionLabel';
import { Panel } from '@/components/primitives/Panel';
import { useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';
import type { EvalResult } from '@/engine/protocol';

import { isStepExpandable, StepCards, type StepExpansion } from './StepCards';

/** The Steps section of a result: a heading, and the step cards or the empty state. It does not scroll. */
export function StepList({ result }: { result: EvalResult }) {
  const { steps } = result;
  const styles = useThemedStyles(buildStyles);
  const [areAllExpanded, setAreAllExpanded] = useState(false);
  // The steps whose state is the opposite of `areAllExpanded`. A single top-level step starts expanded.
  const [toggledNumbers, setToggledNumbers] = useState(steps.length === 1 ? ['1'] : []);

  const expansion: StepExpansion = {
    isExpanded: (stepNumber) => areAllExpanded !== toggledNumbers.includes(stepNumber),
    toggleStep: (stepNumber) =>
      setToggledNumbers((numbers) =>
        numbers.includes(stepNumber) ? numbers.filter((number) => number !== stepNumber) : [...numbers, stepNumber],
      ),
  };

  function toggleAllSteps(): void {
    setAreAllExpanded(!areAllExpanded);
    setToggledNumbers([]);
  }

  const expandableCount = steps.flatMap((step) => [step, ...step.substeps]).filter(isStepExpandable).length;
  const toggleAllButton = (
    <View style={styles.toggleAll}>
      <Button variant="text" label={areAllExpanded ? 'Collapse all' : 'Expand all'} onPress={toggleAllSteps} />
    </View>
  );
  return (
    <View style={styles.section}>
      <SectionLabel label="Steps" trailing={expandableCount > 1 && toggleAllButton} />
      {steps.length > 0 ? (
        <StepCards steps={steps} parentNumbers={[]} expansion={expansion} />
      ) : (
        <Panel>
          <EmptyView
            icon="footsteps-outline"
            title="Steps not available for this result"
            titleVariant="titleMedium"
            hint={getNoStepsHint(result)}
          />
        </Panel>
      )}
    </View>
  );
}

function getNoStepsHint({ exact, isVerbal }: EvalResult): string {
  if (isVerbal) return 'The result above still holds.';
  return exact === '' ? 'The result above was found numerically.' : 'The result above is still exact.';
}

function buildStyles({ spacing }: Theme) {
  return StyleSheet.create({
    section: { gap: spacing.extraSmall },
    toggleAll: { marginVertical: -spacing.extraSmall },
  });
}
