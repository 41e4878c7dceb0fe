import { Asset } from 'expo-asset';
import { type ComponentType, createRef, useEffect, useState } from 'react';
import { AppState, type AppStateStatus, StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';

import enginePageAsset from '@/generated/engine.html';

import { EngineClient } from './client';
import type { Engine, EnginePageHandle, EnginePageProps } from './types';

/** Returns an engine and the invisible view that it runs in. `Page` is the component that loads the engine page. */
export function createHostedEngine(Page: ComponentType<EnginePageProps>): {
  engine: Engine;
  EngineHost: ComponentType;
} {
  const pageRef = createRef<EnginePageHandle>();
  const mountStore = createStore(() => ({ mountCount: 0 }));
  const client = new EngineClient({
    postMessage: (message) => pageRef.current?.postMessage(JSON.stringify(message)),
    remountPage: () => mountStore.setState(({ mountCount }) => ({ mountCount: mountCount + 1 })),
  });

  function ConnectedPage() {
    const [uri, setUri] = useState<string | null>(null);
    useEffect(() => {
      Asset.fromModule(enginePageAsset)
        .downloadAsync()
        .then((asset) => setUri(asset.localUri))
        .catch(() => client.handlePageCrash());
    }, []);

    if (uri === null) return null;
    return (
      <Page
        ref={pageRef}
        uri={uri}
        onLoad={() => client.handlePageLoad()}
        onMessage={(data) => client.handlePageMessage(JSON.parse(data))}
        onCrash={() => client.handlePageCrash()}
      />
    );
  }

  function handleAppState(state: AppStateStatus): void {
    if (state === 'background') client.suspendRequests();
    if (state === 'active') client.resumeRequests();
  }

  function EngineHost() {
    const { mountCount } = useStore(mountStore);
    useEffect(() => {
      // When Android recreates the activity, `client` outlives this view, which is unmounted during the `active` event.
      handleAppState(AppState.currentState);
      const subscription = AppState.addEventListener('change', handleAppState);
      return () => subscription.remove();
    }, []);

    return (
      <View aria-hidden style={styles.host}>
        <ConnectedPage key={mountCount} />
      </View>
    );
  }

  return { engine: client, EngineHost };
}

const styles = StyleSheet.create({
  // A WebView with `display: none` or no size is throttled or never attached.
  host: { position: 'absolute', width: 1, height: 1, opacity: 0, overflow: 'hidden', pointerEvents: 'none' },
});
