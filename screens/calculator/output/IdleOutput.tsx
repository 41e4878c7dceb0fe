import { StyleSheet, View } from 'react-native';

import { DisplayButton } from '@/components/display/DisplayButton';
import type { Size } from '@/components/hooks/use-layout-size';
import { MathView } from '@/components/math/MathView';
import { describeValue, ValueView } from '@/components/math/ValueView';
import { ControlText } from '@/components/primitives/AppText';
import { useTheme, useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';
import { formatSpeech } from '@/engine/syntax/speech';
import { useCalculatorStore, useDraftStore } from '@/stores/hooks';

import { ScrollingLine } from './ScrollingLine';

const SUGGESTIONS = [
  { input: '1/3+1/6', latex: '\\tfrac{1}{3}+\\tfrac{1}{6}' },
  { input: 'x^2-5x+6=0', latex: 'x^2-5x+6=0' },
  { input: '√(-4)', latex: '\\sqrt{-4}' },
  { input: 'd/dx(x*sin(x))', latex: '\\tfrac{d}{dx}\\,x\\sin(x)' },
  { input: '∫(x^2,x,0,3)', latex: '\\textstyle\\int_0^3 x^2\\,dx' },
];

const TWO_ROW_HEIGHT = 116;

/** The output for an empty input: the last answer or, before there is one, inputs to try. */
export function IdleOutput({ size }: { size: Size }) {
  const { color, spacing } = useTheme();
  const styles = useThemedStyles(buildStyles);
  const answer = useDraftStore((state) => state.draft.answer);
  const loadInput = useCalculatorStore((state) => state.loadInput);

  if (answer !== null) {
    return (
      <View accessible accessibilityLabel={`Ans: ${describeValue(answer.text)}`} style={styles.answer}>
        <ControlText variant="resultDecimal" color="displaySecondary">
          Ans =
        </ControlText>
        <ValueView
          text={answer.text}
          size={22}
          maxWidth={0.6 * size.width}
          maxHeight={size.height - spacing.large}
          color="displaySecondary"
        />
      </View>
    );
  }

  const buttons = SUGGESTIONS.map(({ input, latex }) => (
    <DisplayButton key={input} accessibilityLabel={`Try ${formatSpeech(input)}`} onPress={() => loadInput(input)}>
      <MathView latex={latex} size={17} color={color.displayPrimary} style={styles.suggestion} />
    </DisplayButton>
  ));
  return (
    <View style={styles.suggestions}>
      <ControlText variant="overline" color="displaySecondary">
        Try this
      </ControlText>
      {size.height >= TWO_ROW_HEIGHT ? (
        <View style={styles.grid}>{buttons}</View>
      ) : (
        <ScrollingLine>{buttons}</ScrollingLine>
      )}
    </View>
  );
}

function buildStyles({ spacing }: Theme) {
  return StyleSheet.create({
    answer: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
    suggestions: { gap: 2, paddingTop: spacing.tiny },
    grid: { maxHeight: 88, overflow: 'hidden', flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.extraSmall },
    suggestion: { height: 36, justifyContent: 'center' },
  });
}
