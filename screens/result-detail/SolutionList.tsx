import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { useCopyText } from '@/components/hooks/use-copy-text';
import { useIncrementalItems } from '@/components/hooks/use-incremental-items';
import { useWindowClass } from '@/components/hooks/use-window-class';
import { IconTile } from '@/components/list/IconTile';
import { ListGroup } from '@/components/list/ListGroup';
import { MathIcon } from '@/components/math/MathIcon';
import { MathView } from '@/components/math/MathView';
import { AppText } from '@/components/primitives/AppText';
import { Badge } from '@/components/primitives/Badge';
import { useTheme, useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';
import type { EvalResult, SolutionDetail } from '@/engine/protocol';
import { formatDecimalLatex, groupLatexDigits } from '@/lib/formatting/notation';
import { describeValues } from '@/lib/formatting/result-display';
import { useSettingsStore } from '@/stores/hooks';

import { formatSolutionCaption } from './solution-caption';

const MATH_SIZE = { size: 21, minSize: 16 };
const DOMAIN_LABELS = { real: 'Real', complex: 'Complex' };

export function SolutionList({ result: { solutions, solutionDetails, isApproxRounded } }: { result: EvalResult }) {
  return (
    <ListGroup>
      {useIncrementalItems(solutionDetails).map((detail, index) => (
        <SolutionRow
          key={index}
          text={solutions[index]}
          detail={detail}
          solutionNumber={index + 1}
          decimalSign={isApproxRounded ? '≈' : '='}
        />
      ))}
    </ListGroup>
  );
}

interface SolutionRowProps {
  text: string;
  detail: SolutionDetail;
  solutionNumber: number;
  decimalSign: '≈' | '=';
}

function SolutionRow({ text, detail, solutionNumber, decimalSign }: SolutionRowProps) {
  const { color } = useTheme();
  const styles = useThemedStyles(buildStyles);
  const notation = useSettingsStore((state) => state.settings.notation);
  const { isNarrow } = useWindowClass();
  const copyText = useCopyText();
  const { variableLatex, latex, isApproximate, domain } = detail;
  const nameLatex = variableLatex === null ? String(solutionNumber) : `{${variableLatex}}_{${solutionNumber}}`;
  const caption = formatSolutionCaption(detail, notation, decimalSign);
  const badge = domain !== null && <Badge label={DOMAIN_LABELS[domain]} />;

  return (
    <View style={styles.row}>
      <IconTile icon={<MathIcon latex={nameLatex} />} />
      <View style={styles.content}>
        <MathView
          latex={isApproximate ? formatDecimalLatex(latex, notation) : groupLatexDigits(latex)}
          accessibilityLabel={`Solution ${solutionNumber}: ${describeValues([text])}`}
          {...MATH_SIZE}
          color={color.foregroundPrimary}
          overflow="wrap"
        />
        {caption !== '' && (
          <AppText variant="bodySmall" color="foregroundTertiary">
            {caption}
          </AppText>
        )}
        {isNarrow && badge}
      </View>
      {!isNarrow && badge}
      <IconButton
        variant="plain"
        icon="copy-outline"
        accessibilityLabel={`Copy solution ${solutionNumber}`}
        onPress={() => copyText(text)}
      />
    </View>
  );
}

function buildStyles({ size, spacing }: Theme) {
  return StyleSheet.create({
    row: {
      minHeight: size.listRow,
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.medium,
      paddingRight: spacing.tiny,
      paddingVertical: spacing.small,
    },
    content: {
      flex: 1,
      alignItems: 'flex-start',
      gap: spacing.tiny,
      marginLeft: spacing.medium,
      marginRight: spacing.small,
    },
  });
}
