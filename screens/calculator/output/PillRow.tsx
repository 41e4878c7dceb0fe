import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

/** One line of the output area that scrolls sideways when it is too long. */
export function PillRow({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.viewport}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 0, flexShrink: 0 },
  content: { alignItems: 'center', gap: 6 },
});
