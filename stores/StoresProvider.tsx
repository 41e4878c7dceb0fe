import { randomUUID } from 'expo-crypto';
import { createContext, type PropsWithChildren, useContext, useEffect, useState } from 'react';

import { useServices } from '@/lib/services';

import { type AppStores, loadAppStores } from './app-stores';

interface StoresContextValue {
  stores: AppStores;
  /** Removes all stored data and replaces every store with a new one. Rejects when the removal fails. */
  clearAllData(): Promise<void>;
}

const StoresContext = createContext<StoresContextValue | null>(null);

/** Renders `children` once the stored data has been read. */
export function StoresProvider({ children }: PropsWithChildren) {
  const { engine, storage } = useServices();
  const [contextValue, setContextValue] = useState<StoresContextValue | null>(null);

  useEffect(() => {
    let isMounted = true;
    async function loadStores() {
      const { stores, deleteDatabase } = await loadAppStores({ engine, storage, createId: randomUUID });
      if (isMounted) setContextValue({ stores, clearAllData: () => deleteDatabase().then(loadStores) });
    }
    void loadStores();
    return () => {
      isMounted = false;
    };
  }, [engine, storage]);

  return contextValue && <StoresContext value={contextValue}>{children}</StoresContext>;
}

export function useStoresContext(): StoresContextValue {
  const contextValue = useContext(StoresContext);
  if (contextValue === null) throw new Error('useStoresContext requires a StoresProvider ancestor');
  return contextValue;
}
