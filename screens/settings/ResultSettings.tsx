import Fraction from 'fraction.js';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { Stepper } from '@/components/controls/Stepper';
import { ListGroup } from '@/components/list/ListGroup';
import { ANGLE_MODE_OPTIONS, DISPLAY_MODE_OPTIONS } from '@/constants/mode-options';
import { formatRationalAsDecimal } from '@/engine/format/decimal';
import { formatDecimalText } from '@/lib/formatting/notation';
import { createRange } from '@/lib/range';
import { MAX_PRECISION, MIN_PRECISION } from '@/lib/storage/settings-format';
import { useSettingsStore } from '@/stores/hooks';

import { SettingRow } from './SettingRow';
import { SwitchRow } from './SwitchRow';

const PRECISION_VALUES = createRange(MIN_PRECISION, MAX_PRECISION);
const PRECISION_SAMPLE = new Fraction('3.141592653589793238462643383279502884');
const NOTATION_SAMPLE = '12500';
const NOTATION_OPTIONS = [
  { value: 'normal', label: 'Normal' },
  { value: 'scientific', label: 'SCI', accessibilityLabel: 'Scientific' },
  { value: 'engineering', label: 'ENG', accessibilityLabel: 'Engineering' },
] as const;

export function ResultSettings() {
  const { settings, patchSettings } = useSettingsStore((state) => state);
  return (
    <ListGroup>
      <SettingRow
        icon="options-outline"
        title="Decimal precision"
        caption={formatRationalAsDecimal(PRECISION_SAMPLE, settings.precision)}
      >
        <Stepper
          accessibilityLabel="decimal precision"
          value={settings.precision}
          values={PRECISION_VALUES}
          onChange={(precision) => patchSettings({ precision })}
        />
      </SettingRow>
      <SettingRow icon="compass-outline" title="Angle mode">
        <SegmentedControl
          accessibilityLabel="Angle mode"
          options={ANGLE_MODE_OPTIONS}
          value={settings.angleMode}
          onChange={(angleMode) => patchSettings({ angleMode })}
        />
      </SettingRow>
      <SettingRow icon="swap-vertical-outline" title="Show first">
        <SegmentedControl
          accessibilityLabel="Show first"
          options={DISPLAY_MODE_OPTIONS}
          value={settings.displayMode}
          onChange={(displayMode) => patchSettings({ displayMode })}
        />
      </SettingRow>
      <SettingRow icon="flask-outline" title="Notation" caption={formatDecimalText(NOTATION_SAMPLE, settings.notation)}>
        <SegmentedControl
          accessibilityLabel="Notation"
          options={NOTATION_OPTIONS}
          value={settings.notation}
          onChange={(notation) => patchSettings({ notation })}
        />
      </SettingRow>
      <SwitchRow
        icon="footsteps-outline"
        title="Show steps"
        value={settings.showSteps}
        onChange={(showSteps) => patchSettings({ showSteps })}
      />
    </ListGroup>
  );
}
