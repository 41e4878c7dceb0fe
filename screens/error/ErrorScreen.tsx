import type { ErrorBoundaryProps } from 'expo-router';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { EmptyView } from '@/components/feedback/EmptyView';
import { useThemedStyles } from '@/components/theme/use-theme';
import type { Theme } from '@/constants/theme';
import { useCalculatorStore } from '@/stores/hooks';

/** Replaces the app after a render error. The error's own message is for programmers, so it is not shown. */
export function ErrorScreen({ retry }: Pick<ErrorBoundaryProps, 'retry'>) {
  const styles = useThemedStyles(buildStyles);
  const hasInput = useCalculatorStore((state) => state.editor.text !== '');
  const runCommand = useCalculatorStore((state) => state.runCommand);

  // The input is restored at every launch, so an input that cannot be rendered must be clearable here.
  function retryWithoutInput() {
    runCommand({ type: 'clear' });
    void retry();
  }

  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyView
        icon="construct-outline"
        title="Something went wrong"
        hint="Surd couldn't show this screen. Your history, definitions and memory are safe."
        action={
          <>
            <Button isRound icon="refresh" label="Try again" onPress={() => void retry()} />
            {hasInput && <Button variant="text" label="Clear the input and try again" onPress={retryWithoutInput} />}
          </>
        }
      />
    </ScrollView>
  );
}

function buildStyles({ color, spacing }: Theme) {
  return StyleSheet.create({
    screen: { backgroundColor: color.backgroundScreen },
    content: { flexGrow: 1, padding: spacing.extraLarge },
  });
}
