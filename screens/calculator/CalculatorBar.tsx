import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { Keyboard, StyleSheet } from 'react-native';
import type { Edge } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { IconButton } from '@/components/controls/IconButton';
import { MathView } from '@/components/math/MathView';
import { ControlText } from '@/components/primitives/AppText';
import { AppBar } from '@/components/screen/AppBar';
import { useTheme } from '@/components/theme/use-theme';
import { LOGO_GRADIENT } from '@/constants/colors';
import { LOGO_PATH, LOGO_STROKE_WIDTH } from '@/constants/logo';

const LOGO_SIZE = 32;

export function CalculatorBar({ edges }: { edges?: readonly Edge[] }) {
  const { color } = useTheme();
  return (
    <AppBar edges={edges}>
      <LinearGradient {...LOGO_GRADIENT} aria-hidden style={styles.logo}>
        <Svg width={LOGO_SIZE} height={LOGO_SIZE} viewBox="0 0 100 100">
          <Path
            d={LOGO_PATH}
            fill="none"
            stroke={color.displayPrimary}
            strokeWidth={LOGO_STROKE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </LinearGradient>
      <ControlText role="heading" variant="brand" style={styles.title}>
        Surd
      </ControlText>
      <IconButton icon="time-outline" accessibilityLabel="History" onPress={() => openScreen('/history')} />
      <IconButton
        icon={<MathView latex="f(x)" size={14} color={color.foregroundSecondary} />}
        accessibilityLabel="Definitions"
        onPress={() => openScreen('/definitions')}
      />
      <IconButton icon="school-outline" accessibilityLabel="Examples" onPress={() => openScreen('/examples')} />
      <IconButton icon="settings-outline" accessibilityLabel="Settings" onPress={() => openScreen('/settings')} />
    </AppBar>
  );
}

function openScreen(path: string) {
  Keyboard.dismiss();
  router.navigate(path);
}

const styles = StyleSheet.create({
  logo: { marginLeft: 3, borderRadius: 10 },
  title: { flex: 1, marginLeft: 10 },
});
