import { StyleSheet, View } from 'react-native';

import { ControlText } from '@/components/AppText';
import { MathView } from '@/components/MathView';
import { useTheme } from '@/components/theme/use-theme';
import type { Size } from '@/components/use-layout-size';
import { fitLatex } from '@/lib/typesetting/fit';

import { PillRow } from './PillRow';
import {
  computeResultLayout,
  LINE_GAP,
  PILL_CLEARANCE,
  PILL_WIDTH,
  SECONDARY_FONT_SIZE,
  SECONDARY_HEIGHT,
  VERTICAL_PADDING,
} from './result-layout';
import type { ResultSummary, SummaryLine } from './result-summary';

/** The average advance of a character in the UI font. */
const CHARACTER_WIDTH_EM = 0.6;
const UNBOUNDED_BOX = { size: 1, minSize: 1, maxWidth: Infinity, maxHeight: Infinity, wrap: false };

interface ResultLinesProps {
  summary: ResultSummary;
  area: Size;
  notesHeight: number;
}

export function ResultLines({ summary: { primary, secondary }, area, notesHeight }: ResultLinesProps) {
  const { color } = useTheme();
  const primarySize = measureLine(primary, true);
  const secondaryWidth = secondary === null ? 0 : measureLine(secondary, false).width * SECONDARY_FONT_SIZE;
  const { fontSize, isSecondaryBeside, isFullWidth } = computeResultLayout({
    area,
    primary: primarySize,
    secondaryWidth,
    notesHeight,
  });
  const heightBelow = isFullWidth ? PILL_CLEARANCE - VERTICAL_PADDING : 0;

  const secondaryLine = secondary && (
    <PillRow>
      {'text' in secondary ? (
        <ControlText variant="resultDecimal" color="displaySecondary">
          {secondary.text}
        </ControlText>
      ) : (
        <MathView
          latex={secondary.latex}
          size={SECONDARY_FONT_SIZE}
          color={color.displaySecondary}
          style={styles.secondaryMath}
        />
      )}
    </PillRow>
  );

  return (
    <View style={[styles.lines, { minHeight: area.height }]}>
      <View style={[styles.primaryRow, !isFullWidth && styles.besidePill]}>
        {'text' in primary ? (
          <ControlText adjustsFontSizeToFit variant="resultVerbal" color="displayPrimary">
            {primary.text}
          </ControlText>
        ) : (
          <MathView
            bold
            overflow="scroll"
            latex={primary.latex}
            size={fontSize}
            color={color.displayPrimary}
            style={[styles.primaryMath, { width: Math.ceil(primarySize.width * fontSize) }]}
          />
        )}
        {isSecondaryBeside && <View style={styles.fill}>{secondaryLine}</View>}
      </View>
      <View style={[styles.besidePill, { minHeight: heightBelow, paddingBottom: notesHeight }]}>
        {!isSecondaryBeside && secondaryLine}
      </View>
    </View>
  );
}

/** Returns the size of `line` in em. */
function measureLine(line: SummaryLine, bold: boolean): Size {
  if ('text' in line) return { width: line.text.length * CHARACTER_WIDTH_EM, height: 1 };
  return fitLatex(line.latex, { ...UNBOUNDED_BOX, bold }).math;
}

const styles = StyleSheet.create({
  lines: { justifyContent: 'center', paddingVertical: VERTICAL_PADDING },
  primaryRow: { flexDirection: 'row', alignItems: 'center', gap: LINE_GAP, flexGrow: 1 },
  primaryMath: { maxWidth: '100%', alignSelf: 'center' },
  secondaryMath: { minHeight: SECONDARY_HEIGHT, justifyContent: 'center' },
  besidePill: { marginRight: PILL_WIDTH },
  fill: { flex: 1 },
});
