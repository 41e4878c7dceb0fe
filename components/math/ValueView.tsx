import { useMemo } from 'react';
import { type StyleProp, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { ControlText } from '@/components/primitives/AppText';
import { useTheme } from '@/components/theme/use-theme';
import type { ColorName } from '@/constants/theme';
import { formatInputLatex } from '@/engine/syntax/input-latex';
import { formatSpeech } from '@/engine/syntax/speech';
import type { DefinitionSignature } from '@/engine/syntax/types';
import { groupLatexDigits } from '@/lib/formatting/notation';
import { fitLatex } from '@/lib/typesetting/fit';

import { MathDrawing } from './MathDrawing';

const MAX_TYPESET_LENGTH = 80;
/** Math that needs a smaller fraction of its size to fit is not legible. */
const MIN_SCALE = 0.65;
/** The minimum height in which a stacked fraction is legible. */
const STACKED_HEIGHT_EM = 1.6;

interface ValueViewProps {
  text: string;
  /** The definitions that `text` may name. */
  definitions?: readonly DefinitionSignature[];
  size: number;
  maxWidth: number;
  maxHeight: number;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** An expression in a small box: typeset where it fits, otherwise one line of text that ends in an ellipsis. */
export function ValueView({
  text,
  definitions,
  size,
  maxWidth,
  maxHeight,
  color = 'foregroundPrimary',
  style,
}: ValueViewProps) {
  const theme = useTheme();
  const scaledSize = size * useWindowDimensions().fontScale;
  const fitted = useMemo(() => {
    if (text.length > MAX_TYPESET_LENGTH) return null;
    const latex = groupLatexDigits(formatValueLatex(text, maxHeight < STACKED_HEIGHT_EM * scaledSize, definitions));
    return fitLatex(latex, { size: scaledSize, maxWidth, maxHeight });
  }, [text, definitions, scaledSize, maxWidth, maxHeight]);

  return (
    <View style={[{ maxWidth }, style]}>
      {fitted !== null && fitted.size >= MIN_SCALE * size ? (
        <MathDrawing {...fitted} color={theme.color[color]} />
      ) : (
        <ControlText variant="labelMedium" color={color} style={{ fontSize: 0.85 * size }}>
          {text.slice(0, MAX_TYPESET_LENGTH)}
        </ControlText>
      )}
    </View>
  );
}

/** With `isInline`, a final division by an integer is written with a slash: `π/6`. */
function formatValueLatex(text: string, isInline: boolean, definitions?: readonly DefinitionSignature[]): string {
  const slashIndex = isInline ? text.search(/\/\d+$/) : -1;
  return slashIndex > 0
    ? formatInputLatex(text.slice(0, slashIndex), definitions) + text.slice(slashIndex)
    : formatInputLatex(text, definitions);
}

/** Returns the accessibility label of `text`. */
export function describeValue(text: string, definitions?: readonly DefinitionSignature[]): string {
  return text.length > MAX_TYPESET_LENGTH ? 'a long value' : formatSpeech(text, definitions);
}
