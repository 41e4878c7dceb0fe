import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { ListGroup } from '@/components/list/ListGroup';
import { ListRow } from '@/components/list/ListRow';
import { MathIcon } from '@/components/math/MathIcon';
import { Sheet } from '@/components/modal/Sheet';
import { ControlText } from '@/components/primitives/AppText';
import { Icon } from '@/components/primitives/Icon';
import { useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';

interface NameOption {
  name: string;
  caption?: string;
}

interface NamePickerProps {
  label: string;
  /** Undefined when there are no options. */
  value: string | undefined;
  /** Shown after `value`. */
  detail?: string;
  options: readonly NameOption[];
  onChange: (name: string) => void;
}

/** A field that opens a sheet with a list of matrix names. */
export function NamePicker({ label, value, detail, options, onChange }: NamePickerProps) {
  const styles = useThemedStyles(buildStyles);
  const [isOpen, setIsOpen] = useState(false);
  const isDisabled = options.length === 0;

  function selectName(name: string) {
    setIsOpen(false);
    onChange(name);
  }

  return (
    <>
      <Touchable
        accessibilityLabel={`${label}: ${value ?? detail}`}
        disabled={isDisabled}
        onPress={() => setIsOpen(true)}
        style={styles.field}
      >
        {value !== undefined && (
          <ControlText variant="titleSmall" style={styles.value}>
            {value}
          </ControlText>
        )}
        <ControlText variant="bodySmall" color="foregroundTertiary" style={styles.detail}>
          {detail}
        </ControlText>
        {!isDisabled && <Icon name="chevron-down" size={16} color="tintForeground" />}
      </Touchable>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <ListGroup>
            {options.map(({ name, caption }) => (
              <ListRow
                key={name}
                icon={<MathIcon latex={name.charAt(0)} />}
                title={`Matrix ${name}`}
                caption={caption}
                trailing={name === value && <Icon name="checkmark" color="tintForeground" />}
                onPress={() => selectName(name)}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}

function buildStyles({ color, radius, size, spacing }: Theme) {
  return StyleSheet.create({
    field: {
      height: size.touchTarget + 2,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.tiny,
      paddingHorizontal: spacing.medium,
      borderRadius: radius.field,
      borderWidth: 1,
      borderColor: color.outlineEmphasis,
      backgroundColor: color.backgroundField,
      // A disabled picker shows how to enable it, so its text keeps its contrast.
      opacity: 1,
    },
    value: { flexShrink: 1 },
    detail: { flex: 1 },
  });
}
