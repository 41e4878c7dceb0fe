import { router } from 'expo-router';

import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScreenScrollView } from '@/components/ScreenScrollView';

export function NotFoundScreen() {
  return (
    <ScreenFrame title="Not found">
      <ScreenScrollView>
        <EmptyView
          icon="compass-outline"
          title="This screen doesn't exist"
          hint="The link may be mistyped or out of date."
          action={
            <Button isRound icon="calculator-outline" label="Open Calculator" onPress={() => router.dismissTo('/')} />
          }
        />
      </ScreenScrollView>
    </ScreenFrame>
  );
}
