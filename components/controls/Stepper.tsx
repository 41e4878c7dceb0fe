import { StyleSheet, View } from 'react-native';

import { ControlText } from '@/components/primitives/AppText';
import { Icon } from '@/components/primitives/Icon';
import { useThemedStyles } from '@/components/theme/use-theme';
import { MAX_FLEXIBLE_CONTROL_FONT_SCALE, type Theme } from '@/constants/theme';
import { useServices } from '@/lib/services';

import { Touchable } from './Touchable';
import { usePressRepeat } from './use-press-repeat';

interface StepperProps {
  accessibilityLabel: string;
  value: number;
  /** The selectable values, ascending. */
  values: readonly number[];
  onChange: (value: number) => void;
}

export function Stepper({ accessibilityLabel, value, values, onChange }: StepperProps) {
  const styles = useThemedStyles(buildStyles);
  return (
    <View style={styles.stepper}>
      <StepButton
        icon="remove"
        accessibilityLabel={`Decrease ${accessibilityLabel}`}
        value={value}
        targetValue={values.findLast((candidate) => candidate < value)}
        onChange={onChange}
      />
      <ControlText
        maxFontSizeMultiplier={MAX_FLEXIBLE_CONTROL_FONT_SCALE}
        variant="titleSmall"
        accessibilityLabel={`${accessibilityLabel}: ${value}`}
        style={styles.value}
      >
        {String(value).replace('-', '−')}
      </ControlText>
      <StepButton
        icon="add"
        accessibilityLabel={`Increase ${accessibilityLabel}`}
        value={value}
        targetValue={values.find((candidate) => candidate > value)}
        onChange={onChange}
      />
    </View>
  );
}

interface StepButtonProps extends Pick<StepperProps, 'accessibilityLabel' | 'value' | 'onChange'> {
  icon: 'add' | 'remove';
  /** Undefined at the limit. */
  targetValue: number | undefined;
}

function StepButton({ icon, accessibilityLabel, value, targetValue, onChange }: StepButtonProps) {
  const styles = useThemedStyles(buildStyles);
  const { haptics } = useServices();
  const repeatProps = usePressRepeat(selectTargetValue, targetValue !== undefined);

  function selectTargetValue() {
    if (targetValue === undefined) return;
    haptics.playEffect('selection');
    onChange(targetValue);
  }

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-valuetext={String(value)}
      disabled={targetValue === undefined}
      onPress={selectTargetValue}
      {...repeatProps}
      style={styles.button}
    >
      <Icon name={icon} size={18} color={targetValue === undefined ? 'foregroundTertiary' : 'tintForeground'} />
    </Touchable>
  );
}

function buildStyles({ color, radius, size }: Theme) {
  return StyleSheet.create({
    stepper: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      borderRadius: radius.field,
      borderWidth: 1,
      borderColor: color.outlineEmphasis,
      backgroundColor: color.backgroundField,
    },
    value: { minWidth: 18, textAlign: 'center' },
    button: {
      flexShrink: 1,
      width: size.touchTarget,
      height: size.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
  });
}
