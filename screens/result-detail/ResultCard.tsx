import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { DisplayCard } from '@/components/display/DisplayCard';
import { useIncrementalItems } from '@/components/hooks/use-incremental-items';
import { MathView } from '@/components/math/MathView';
import { AppText } from '@/components/primitives/AppText';
import { useTheme, useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';
import type { EvalResult } from '@/engine/protocol';
import { formatInputLatex } from '@/engine/syntax/input-latex';
import { formatSpeech } from '@/engine/syntax/speech';
import type { DetailCalculation } from '@/stores/result-detail-store';

import { MatrixGrid } from './MatrixGrid';
import { getSummaryLabel, type LabeledForm } from './result-forms';
import { UsedDefinitions } from './UsedDefinitions';

const MATH_SIZE = { input: 19, minimumInput: 16, result: 28, minimumResult: 20, minimumApproximation: 16 };

interface ResultCardProps {
  calculation: DetailCalculation;
  /** Absent while there is no result to show under the input. */
  output?: { result: EvalResult; form: LabeledForm };
}

export function ResultCard({ calculation: { input, definitions, angleMode }, output }: ResultCardProps) {
  const { color } = useTheme();
  const styles = useThemedStyles(buildStyles);
  const inputLatex = useMemo(() => formatInputLatex(input, definitions), [input, definitions]);
  const inputSpeech = useMemo(() => formatSpeech(input, definitions), [input, definitions]);
  const inputLine = useIncrementalItems([{ latex: inputLatex }]).at(0);
  return (
    <DisplayCard style={styles.card}>
      <View style={styles.inputRow}>
        <MathView
          latex={inputLine?.latex ?? ''}
          accessibilityLabel={`Input: ${inputSpeech}`}
          size={MATH_SIZE.input}
          minSize={MATH_SIZE.minimumInput}
          color={color.displayPrimary}
          overflow="wrap"
          style={styles.input}
        />
        <AppText variant="overline" color="displaySecondary">
          {angleMode === 'DEG' ? 'Input · DEG' : 'Input'}
        </AppText>
      </View>
      {definitions.length > 0 && <UsedDefinitions input={input} definitions={definitions} />}
      {output && (
        <View style={styles.output}>
          <AppText variant="overline" color="displaySecondary">
            {getSummaryLabel(output.form, output.result)}
          </AppText>
          <LeadingForm {...output} />
        </View>
      )}
    </DisplayCard>
  );
}

function LeadingForm({ result, form }: { result: EvalResult; form: LabeledForm }) {
  const { color } = useTheme();
  const styles = useThemedStyles(buildStyles);
  if (result.matrixCells !== null) return <MatrixGrid rows={result.matrixCells} />;
  if (result.isVerbal) {
    return (
      <AppText variant="resultVerbal" color="displayPrimary">
        {result.exact}
      </AppText>
    );
  }
  return (
    <MathView
      bold
      testID="leading-form"
      latex={form.latex}
      accessibilityLabel={form.speech}
      size={MATH_SIZE.result}
      minSize={result.exact === '' ? MATH_SIZE.minimumApproximation : MATH_SIZE.minimumResult}
      color={color.displayPrimary}
      overflow="wrap"
      style={styles.result}
    />
  );
}

function buildStyles({ color, spacing }: Theme) {
  return StyleSheet.create({
    card: { gap: spacing.small, padding: spacing.large },
    inputRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.medium },
    input: { flex: 1, minHeight: 32, justifyContent: 'center' },
    output: { gap: spacing.small, paddingTop: spacing.medium, borderTopWidth: 1, borderTopColor: color.displayOutline },
    // The margin keeps the result off the gradient's light corner.
    result: { minHeight: 32, justifyContent: 'center', marginRight: spacing.extraLarge },
  });
}
