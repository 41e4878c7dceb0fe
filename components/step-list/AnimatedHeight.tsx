import { type PropsWithChildren, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useExpandTransition } from './use-expand-transition';

/** A view whose height follows that of its content with a transition. */
export function AnimatedHeight({ children }: PropsWithChildren) {
  const [height, setHeight] = useState(0);
  const transition = useExpandTransition('height');
  return (
    <Animated.View style={[styles.viewport, transition, { height }]}>
      <View onLayout={(event) => setHeight(event.nativeEvent.layout.height)} style={styles.content}>
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  content: { position: 'absolute', left: 0, right: 0 },
});
