import { randomUUID } from 'expo-crypto';
import { createContext, type PropsWithChildren, useContext, useEffect, useState } from 'react';

import { useServices } from '@/lib/services';

import { type AppStores, loadAppStores } from './app-stores';

interface StoresContextValue {
  stores: AppStores;
  /** Removes all stored data and replaces every store with a new one. A toast reports the outcome. */
  clearAllData(): Promise<void>;
}

const StoresContext = createContext<StoresContextValue | null>(null);

/** Renders `children` once the stored data has been read. */
export function StoresProvider({ children }: PropsWithChildren) {
  const { engine, storage } = useServices();
  const [contextValue, setContextValue] = useState<StoresContextValue | null>(null);

  useEffect(() => {
    let isMounted = true;
    async function loadStores(): Promise<AppStores> {
      const { stores, deleteDatabase } = await loadAppStores({ engine, storage, createId: randomUUID });
      async function clearAllData() {
        try {
          await deleteDatabase();
        } catch {
          stores.toast
            .getState()
            .showToast({ tone: 'warning', title: "Couldn't clear your data", message: 'Try again.' });
          return;
        }
        const emptyStores = await loadStores();
        emptyStores.toast.getState().showToast({ tone: 'success', title: 'All data cleared' });
      }
      if (isMounted) setContextValue({ stores, clearAllData });
      return stores;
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
