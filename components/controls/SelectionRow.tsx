import { type ReactNode, useState } from 'react';
import { type LayoutRectangle, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { ControlText } from '@/components/primitives/AppText';
import { useMotionDuration } from '@/components/theme/use-motion-duration';
import { useThemedStyles } from '@/components/theme/use-theme';
import { type ColorName, MAX_CONTROL_FONT_SCALE, type TextVariant, type Theme } from '@/constants/theme';
import { useServices } from '@/lib/services';

import { Touchable } from './Touchable';

interface SelectionOption<Value extends string> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
}

export interface SelectionProps<Value extends string> {
  accessibilityLabel: string;
  options: readonly SelectionOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

interface SelectionRowProps<Value extends string> extends SelectionProps<Value> {
  optionRole: 'tab' | 'radio';
  textVariant: TextVariant;
  maxFontScale?: number;
  textColor: ColorName;
  selectedTextColor: ColorName;
  style?: StyleProp<ViewStyle>;
  optionStyle: StyleProp<ViewStyle>;
  indicatorStyle: ViewStyle;
  /** Drawn under the indicator. */
  background?: ReactNode;
}

/** Mutually exclusive options with an indicator that slides to the selected one. */
export function SelectionRow<Value extends string>(props: SelectionRowProps<Value>) {
  const { options, value, optionRole, maxFontScale = MAX_CONTROL_FONT_SCALE } = props;
  const styles = useThemedStyles(buildStyles);
  const { haptics } = useServices();
  const transitionDuration = useMotionDuration('selectionMs');
  const [optionLayouts, setOptionLayouts] = useState<Partial<Record<string, LayoutRectangle>>>({});
  const selectedLayout = optionLayouts[value];

  function selectOption(option: SelectionOption<Value>) {
    haptics.playEffect('selection');
    props.onChange(option.value);
  }

  return (
    <View
      role={optionRole === 'tab' ? 'tablist' : 'radiogroup'}
      accessibilityLabel={props.accessibilityLabel}
      style={[styles.row, props.style]}
    >
      {props.background}
      {selectedLayout && (
        <Animated.View
          style={[
            props.indicatorStyle,
            styles.indicator,
            {
              left: selectedLayout.x,
              width: selectedLayout.width,
              transitionProperty: ['left', 'width'],
              transitionDuration,
            },
          ]}
        />
      )}
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={optionRole}
            accessibilityLabel={option.accessibilityLabel ?? option.label}
            {...(optionRole === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            onPress={() => selectOption(option)}
            onLayout={({ nativeEvent: { layout } }) =>
              setOptionLayouts((layouts) => ({ ...layouts, [option.value]: layout }))
            }
            style={[styles.option, props.optionStyle]}
          >
            <ControlText
              adjustsFontSizeToFit
              maxFontSizeMultiplier={maxFontScale}
              variant={props.textVariant}
              color={isSelected ? props.selectedTextColor : props.textColor}
            >
              {option.label}
            </ControlText>
          </Touchable>
        );
      })}
    </View>
  );
}

function buildStyles({ size }: Theme) {
  return StyleSheet.create({
    row: { height: size.touchTarget, flexDirection: 'row' },
    indicator: { position: 'absolute' },
    option: { flexShrink: 1, alignItems: 'center', justifyContent: 'center' },
  });
}
