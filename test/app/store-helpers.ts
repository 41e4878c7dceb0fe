import { randomUUID } from 'node:crypto';

import { type EvalResult, IDLE_RESULT } from '@/engine/protocol';
import type { Calculation } from '@/lib/history/entry';
import type { Definition } from '@/lib/storage/definitions-format';
import type { HistoryEntry } from '@/lib/storage/history-format';
import { serializeRecord } from '@/lib/storage/record-format';
import { loadAppStores } from '@/stores/app-stores';
import { createFakeEngine } from '@/test/fakes/engine';
import { createFakeStorage, type FakeStorage } from '@/test/fakes/storage';
import { parseDefinition } from '@/test/parse-definition';

/** Returns a storage that holds each value of `dataByKey` in the current format. */
export function createSeededStorage(dataByKey: Record<string, unknown>): FakeStorage {
  const entries = Object.entries(dataByKey).map(([key, data]) => [key, serializeRecord(data)]);
  return createFakeStorage({ entries: Object.fromEntries(entries) });
}

export function readStoredData(storage: FakeStorage, key: string) {
  return JSON.parse(storage.values.get(key) ?? '{}').data;
}

export async function loadTestStores(services: Partial<Parameters<typeof loadAppStores>[0]> = {}) {
  const defaultServices = { engine: createFakeEngine(), storage: createFakeStorage(), createId: randomUUID };
  return (await loadAppStores({ ...defaultServices, ...services })).stores;
}

/** Resolves after the queued writes to a fake storage, which use only microtasks. */
export function waitForWrites(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

/** Builds a definition from `a=b+1` or `f(x,y)=x*y`. Its id is its name. */
export function buildDefinition(source: string, fields: Partial<Definition> = {}): Definition {
  const definition = parseDefinition(source);
  return { ...definition, id: definition.name, description: null, updatedAt: new Date().toISOString(), ...fields };
}

export function buildEntry(input: string, fields: Partial<HistoryEntry> = {}): HistoryEntry {
  return {
    id: randomUUID(),
    input,
    exactResult: input,
    approxResult: null,
    kind: 'arithmetic',
    pinned: false,
    createdAt: new Date().toISOString(),
    angleMode: 'RAD',
    ...fields,
  };
}

/** Returns entries, latest first, whose inputs are their indexes. */
export function buildEntries(entryCount: number, fields: Partial<HistoryEntry> = {}): HistoryEntry[] {
  return Array.from({ length: entryCount }, (_, index) => buildEntry(String(index), fields));
}

export function buildCalculation(input: string, resultFields: Partial<EvalResult> = {}): Calculation {
  const { exact = input } = resultFields;
  const storedValue = { text: exact, angleMode: 'RAD' } as const;
  const result: EvalResult = { ...IDLE_RESULT, status: 'ok', exact, exactLatex: exact, storedValue, ...resultFields };
  return { input, angleMode: 'RAD', definitions: [], result };
}
