import { type StoreApi, useStore } from 'zustand';

import type { AppStores } from './app-stores';
import { useStoresContext } from './StoresProvider';

function createStoreHook<State>(selectStore: (stores: AppStores) => StoreApi<State>) {
  return function useStoreSelection<Selection>(selector: (state: State) => Selection): Selection {
    return useStore(selectStore(useStoresContext().stores), selector);
  };
}

export const useCalculatorStore = createStoreHook((stores) => stores.calculator);
export const useDefinitionsStore = createStoreHook((stores) => stores.definitions);
export const useDraftStore = createStoreHook((stores) => stores.draft);
export const useHistoryStore = createStoreHook((stores) => stores.history);
export const useMemoryStore = createStoreHook((stores) => stores.memory);
export const useResultDetailStore = createStoreHook((stores) => stores.resultDetail);
export const useSettingsStore = createStoreHook((stores) => stores.settings);
export const useToastStore = createStoreHook((stores) => stores.toast);
