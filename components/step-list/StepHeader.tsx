import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Touchable } from '@/components/controls/Touchable';
import { AppText, ControlText } from '@/components/primitives/AppText';
import { Icon } from '@/components/primitives/Icon';
import { useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';
import type { Step } from '@/engine/protocol';
import { formatCount } from '@/lib/formatting/pluralize';

import { useExpandTransition } from './use-expand-transition';

const BADGE_SIZE = 24;
const BADGE_GAP = 8;
/** The distance from the start of a top-level header to its rule name. */
export const STEP_INDENT = BADGE_SIZE + BADGE_GAP;

interface StepHeaderProps {
  step: Step;
  stepNumber: string;
  isTopLevel: boolean;
  isExpanded: boolean;
  /** Null when the step has nothing to expand. */
  onToggle: (() => void) | null;
}

export function StepHeader({ step, stepNumber, isTopLevel, isExpanded, onToggle }: StepHeaderProps) {
  const styles = useThemedStyles(buildStyles);
  const chevronTransition = useExpandTransition('transform');
  const accessibilityLabel = `Step ${stepNumber}: ${step.rule}`;
  const hasSolidBadge = isTopLevel && isExpanded;
  const title = (
    <>
      <View style={[isTopLevel && styles.badge, hasSolidBadge && styles.solidBadge]}>
        <ControlText variant="labelMedium" color={hasSolidBadge ? 'onSolid' : 'tintForeground'}>
          {stepNumber}
        </ControlText>
      </View>
      <AppText variant={isTopLevel ? 'titleSmall' : 'labelMedium'} style={styles.rule}>
        {step.rule}
      </AppText>
    </>
  );

  if (onToggle === null) {
    return (
      <View accessible accessibilityLabel={accessibilityLabel} style={styles.header}>
        {title}
      </View>
    );
  }
  const substepCount = step.substeps.length;
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-expanded={isExpanded}
      onPress={onToggle}
      style={styles.header}
    >
      {title}
      {isTopLevel && substepCount > 0 && (
        <ControlText variant="labelSmall" color="foregroundTertiary">
          {formatCount(substepCount, 'step')}
        </ControlText>
      )}
      <Animated.View style={[chevronTransition, { transform: [{ rotate: isExpanded ? '180deg' : '0deg' }] }]}>
        <Icon name="chevron-down" size={isTopLevel ? 18 : 16} color="foregroundTertiary" />
      </Animated.View>
    </Touchable>
  );
}

function buildStyles({ color, radius, size, spacing }: Theme) {
  return StyleSheet.create({
    header: {
      minHeight: size.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: BADGE_GAP,
      paddingVertical: spacing.small,
    },
    badge: {
      minWidth: BADGE_SIZE,
      minHeight: BADGE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.round,
      backgroundColor: color.tintContainer,
    },
    solidBadge: { backgroundColor: color.tintSolid },
    rule: { flex: 1 },
  });
}
