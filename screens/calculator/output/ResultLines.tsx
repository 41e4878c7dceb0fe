import { StyleSheet, View } from 'react-native';

import type { Size } from '@/components/hooks/use-layout-size';
import { MathView } from '@/components/math/MathView';
import { ControlText } from '@/components/primitives/AppText';
import { useTheme } from '@/components/theme/use-theme';
import { fitLatex } from '@/lib/typesetting/fit';

import {
  computeResultLayout,
  GLYPH_OVERHANG,
  LINE_GAP,
  PILL_CLEARANCE,
  PILL_WIDTH,
  SECONDARY_FONT_SIZE,
  SECONDARY_HEIGHT,
  VERTICAL_PADDING,
} from './result-layout';
import type { ResultSummary, SummaryLine } from './result-summary';
import { ScrollingLine } from './ScrollingLine';

/** The average advance of a character in the UI font. */
const CHARACTER_WIDTH_EM = 0.6;

interface ResultLinesProps {
  summary: ResultSummary;
  area: Size;
  notesHeight: number;
  onPress: () => void;
}

export function ResultLines({ summary: { primary, secondary }, area, notesHeight, onPress }: ResultLinesProps) {
  const { color, typography } = useTheme();
  const { fontSize, secondaryFontSize, isSecondaryBeside, isFullWidth } = computeResultLayout({
    area,
    notesHeight,
    primary: measureLine(primary, true),
    secondaryWidth: secondary === null ? 0 : measureLine(secondary, false).width * SECONDARY_FONT_SIZE,
  });
  const hasLineBelow = secondary !== null && !isSecondaryBeside;
  const bottomSpacing = { minHeight: isFullWidth ? PILL_CLEARANCE - VERTICAL_PADDING : 0, paddingBottom: notesHeight };

  const primaryLine =
    'text' in primary ? (
      <ControlText
        variant="resultVerbal"
        color="displayPrimary"
        style={{ fontSize: Math.min(fontSize, typography.resultVerbal.fontSize) }}
      >
        {primary.text}
      </ControlText>
    ) : (
      <MathView bold latex={primary.latex} size={fontSize} color={color.displayPrimary} style={styles.math} />
    );
  const secondaryLine =
    secondary &&
    ('text' in secondary ? (
      <ControlText variant="resultDecimal" color="displaySecondary" style={{ fontSize: secondaryFontSize }}>
        {secondary.text}
      </ControlText>
    ) : (
      <MathView latex={secondary.latex} size={secondaryFontSize} color={color.displaySecondary} style={styles.math} />
    ));

  return (
    <View style={[styles.lines, { minHeight: area.height }]}>
      <ScrollingLine onPress={onPress} style={[styles.primaryLine, !isFullWidth && styles.besidePill]}>
        {primaryLine}
        {isSecondaryBeside && <View style={styles.lineBeside}>{secondaryLine}</View>}
      </ScrollingLine>
      <View style={[styles.besidePill, hasLineBelow && styles.lineBelow, bottomSpacing]}>
        {hasLineBelow && (
          <ScrollingLine onPress={onPress} style={styles.secondaryLine}>
            {secondaryLine}
          </ScrollingLine>
        )}
      </View>
    </View>
  );
}

/** Returns the size of `line` in em. */
function measureLine(line: SummaryLine, bold: boolean): Size {
  if ('text' in line) return { width: line.text.length * CHARACTER_WIDTH_EM, height: 1 };
  return fitLatex(line.latex, { size: 1, bold }).math;
}

const styles = StyleSheet.create({
  lines: { paddingVertical: VERTICAL_PADDING },
  primaryLine: { flexGrow: 3 },
  secondaryLine: { minHeight: SECONDARY_HEIGHT },
  lineBelow: { flexGrow: 1 },
  lineBeside: { marginLeft: LINE_GAP / 2 },
  math: { padding: GLYPH_OVERHANG },
  besidePill: { marginRight: PILL_WIDTH },
});
