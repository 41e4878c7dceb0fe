import Constants from 'expo-constants';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/list/ListGroup';
import { SectionLabel } from '@/components/list/SectionLabel';
import { AppText } from '@/components/primitives/AppText';
import { Icon } from '@/components/primitives/Icon';
import { ScreenFrame } from '@/components/screen/ScreenFrame';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';
import { useSettingsStore } from '@/stores/hooks';

import { ClearDataRow } from './ClearDataRow';
import { HistoryLimitRow } from './HistoryLimitRow';
import { ResultSettings } from './ResultSettings';
import { SwitchRow } from './SwitchRow';
import { ThemePicker } from './ThemePicker';

export function SettingsScreen() {
  const styles = useThemedStyles(buildStyles);
  const { settings, patchSettings } = useSettingsStore((state) => state);
  return (
    <ScreenFrame title="Settings">
      <ScreenScrollView>
        <SectionLabel label="Results" />
        <ResultSettings />

        <SectionLabel label="Look and feel" />
        <ListGroup>
          <ThemePicker value={settings.theme} onChange={(theme) => patchSettings({ theme })} />
          <SwitchRow
            icon="pulse-outline"
            title="Haptics"
            caption="A light tap on each key"
            value={settings.haptics}
            onChange={(haptics) => patchSettings({ haptics })}
          />
        </ListGroup>

        <SectionLabel label="Your data" />
        <ListGroup>
          <HistoryLimitRow />
          <ClearDataRow />
        </ListGroup>

        <View style={styles.footer}>
          <View style={styles.privacyNote}>
            <Icon name="shield-checkmark" size={15} color="statusSuccess" />
            <AppText variant="labelSmall" color="foregroundTertiary" style={styles.privacyText}>
              Surd works offline and collects no data.
            </AppText>
          </View>
          <AppText variant="labelSmall" color="foregroundTertiary">
            Version {Constants.expoConfig?.version}
          </AppText>
        </View>
      </ScreenScrollView>
    </ScreenFrame>
  );
}

function buildStyles({ spacing }: Theme) {
  return StyleSheet.create({
    footer: { alignItems: 'center', gap: spacing.tiny, marginTop: spacing.medium },
    privacyNote: { flexDirection: 'row', alignItems: 'center', gap: spacing.extraSmall },
    privacyText: { flexShrink: 1 },
  });
}
