import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { type ComponentType, createContext, useContext } from 'react';

import type { Clipboard } from '@/lib/device/clipboard';
import type { Haptics } from '@/lib/device/haptics';

import type { Engine } from './engine/types';

export type KeyValueStorage = Pick<AsyncStorageStatic, 'getItem' | 'setItem' | 'multiRemove'>;

/** The app's external dependencies. An entry point builds these and passes them to `AppRoot`. */
export interface Services {
  engine: Engine;
  /** The invisible view in which `engine` runs. `AppRoot` mounts it once. */
  EngineHost: ComponentType;
  storage: KeyValueStorage;
  haptics: Haptics;
  clipboard: Clipboard;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
