import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { useIncrementalItems } from '@/components/hooks/use-incremental-items';
import { MathView } from '@/components/math/MathView';
import { useTheme, useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';
import type { Step } from '@/engine/protocol';
import { groupLatexDigits } from '@/lib/formatting/notation';
import { describeValues } from '@/lib/formatting/result-display';

import { AnimatedHeight } from './AnimatedHeight';
import { StepHeader, STEP_INDENT } from './StepHeader';

const PAGE_SIZE = 20;
const MATH_SIZE = { expression: 18, formula: 16, minimum: 15 };

/** Steps are identified by their numbers, such as `2.1`. */
export interface StepExpansion {
  isExpanded(stepNumber: string): boolean;
  toggleStep(stepNumber: string): void;
}

export function isStepExpandable(step: Step): boolean {
  return step.formulaLatex !== null || step.substeps.length > 0;
}

interface StepCardsProps {
  steps: Step[];
  parentNumbers: number[];
  expansion: StepExpansion;
}

export function StepCards({ steps, parentNumbers, expansion }: StepCardsProps) {
  const styles = useThemedStyles(buildStyles);
  const [maxStepCount, setMaxStepCount] = useState(PAGE_SIZE);
  const visibleSteps = useIncrementalItems(steps.slice(0, maxStepCount));
  return (
    <View style={styles.list}>
      {visibleSteps.map((step, index) => (
        <StepCard key={index} step={step} numbers={[...parentNumbers, index + 1]} expansion={expansion} />
      ))}
      {steps.length > maxStepCount && (
        <Button variant="text" label="Show more steps" onPress={() => setMaxStepCount(maxStepCount + PAGE_SIZE)} />
      )}
    </View>
  );
}

function StepCard({ step, numbers, expansion }: { step: Step; numbers: number[]; expansion: StepExpansion }) {
  const { color } = useTheme();
  const styles = useThemedStyles(buildStyles);
  const speech = useMemo(() => describeValues([step.expression]), [step.expression]);
  const stepNumber = numbers.join('.');
  const isExpandable = isStepExpandable(step);
  const isExpanded = isExpandable && expansion.isExpanded(stepNumber);
  const isTopLevel = numbers.length === 1;
  // Deeper levels have no card of their own, which would leave too little width for the math.
  const cardStyle = [styles.topLevelCard, styles.nestedCard].at(numbers.length - 1);

  return (
    <View style={[cardStyle, isTopLevel && isExpanded && styles.expandedCard]}>
      <StepHeader
        step={step}
        stepNumber={stepNumber}
        isTopLevel={isTopLevel}
        isExpanded={isExpanded}
        onToggle={isExpandable ? () => expansion.toggleStep(stepNumber) : null}
      />
      <AnimatedHeight>
        {isExpanded && step.formulaLatex !== null && (
          <MathView
            latex={step.formulaLatex}
            size={MATH_SIZE.formula}
            minSize={MATH_SIZE.minimum}
            color={color.foregroundTertiary}
            overflow="wrap"
            style={[styles.math, isTopLevel && styles.indented]}
          />
        )}
        {isExpanded && step.substeps.length > 0 && (
          <View style={[styles.substeps, isTopLevel && styles.topLevelSubsteps]}>
            <StepCards steps={step.substeps} parentNumbers={numbers} expansion={expansion} />
          </View>
        )}
      </AnimatedHeight>
      <MathView
        latex={groupLatexDigits(step.latex)}
        accessibilityLabel={speech}
        size={MATH_SIZE.expression}
        minSize={MATH_SIZE.minimum}
        color={color.foregroundPrimary}
        highlightColor={color.tintForeground}
        overflow="wrap"
        style={[styles.math, isTopLevel && styles.indented]}
      />
    </View>
  );
}

function buildStyles({ color, radius, spacing }: Theme) {
  const outline = { borderWidth: 1, borderColor: color.outlineDefault };
  return StyleSheet.create({
    list: { gap: spacing.small },
    topLevelCard: {
      ...outline,
      paddingHorizontal: spacing.medium,
      borderRadius: radius.panel,
      backgroundColor: color.backgroundContainer,
    },
    expandedCard: { borderColor: color.tintOutline },
    nestedCard: {
      ...outline,
      paddingHorizontal: spacing.small,
      borderRadius: radius.tile,
      backgroundColor: color.backgroundField,
    },
    math: { paddingTop: 2, paddingBottom: spacing.medium },
    indented: { marginLeft: STEP_INDENT },
    substeps: {
      marginBottom: spacing.medium,
      paddingLeft: spacing.small,
      borderLeftWidth: 2,
      borderLeftColor: color.tintOutline,
    },
    topLevelSubsteps: { marginLeft: spacing.medium - 1 },
  });
}
