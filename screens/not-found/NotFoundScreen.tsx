import { router } from 'expo-router';

import { Button } from '@/components/controls/Button';
import { EmptyView } from '@/components/feedback/EmptyView';
import { ScreenFrame } from '@/components/screen/ScreenFrame';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';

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
