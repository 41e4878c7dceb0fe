/** Storage contents for screenshots and benchmarks. Each function returns JSON text by storage key. */
import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

import type { Definition } from '@/lib/storage/definitions-format';
import type { HistoryEntry } from '@/lib/storage/history-format';
import { serializeRecord } from '@/lib/storage/record-format';
import { DEFAULT_SETTINGS } from '@/lib/storage/settings-format';

const DAY_MINUTES = 24 * 60;

type Sample<Item, RequiredField extends keyof Item> = Pick<Item, RequiredField> &
  Partial<Item> & { ageMinutes: number };

const CALCULATIONS: Sample<HistoryEntry, 'input' | 'exactResult' | 'kind'>[] = [
  {
    ageMinutes: 3,
    kind: 'arithmetic',
    input: '√8+√18',
    exactResult: '5*sqrt(2)',
    latex: '5\\sqrt{2}',
    approxResult: '7.071067812',
  },
  {
    ageMinutes: 10,
    kind: 'derivative',
    input: 'd/dx(sin(x)*x)',
    exactResult: 'x*cos(x)+sin(x)',
    latex: 'x \\operatorname{cos}(x)+\\operatorname{sin}(x)',
  },
  { ageMinutes: 29, kind: 'integral', input: '∫(x^2,x,0,3)', exactResult: '9' },
  {
    ageMinutes: DAY_MINUTES,
    kind: 'matrix',
    input: 'det(A)',
    exactResult: '-2',
    definitions: [{ type: 'variable', name: 'A', params: [], body: '[[1,2],[3,4]]' }],
  },
  { ageMinutes: DAY_MINUTES + 18, kind: 'limit', input: 'lim(sin(x)/x,x,0)', exactResult: '1' },
  { ageMinutes: DAY_MINUTES + 44, kind: 'arithmetic', input: '2^20', exactResult: '1048576' },
  {
    ageMinutes: 3 * DAY_MINUTES,
    kind: 'arithmetic',
    input: '19.99*3',
    exactResult: '5997/100',
    latex: '\\frac{5997}{100}',
    approxResult: '59.97',
    isApproxExact: true,
    prefersDecimal: true,
  },
  {
    ageMinutes: 3 * DAY_MINUTES + 5,
    kind: 'matrix',
    input: '[[1,2],[3,4]]^-1',
    exactResult: '[[-2,1],[3/2,-1/2]]',
    latex: '\\begin{bmatrix}{-2}&{1}\\\\[3pt]{\\frac{3}{2}}&{-\\frac{1}{2}}\\end{bmatrix}',
  },
  {
    ageMinutes: 3 * DAY_MINUTES + 9,
    kind: 'equation',
    input: 'cos(x)=x',
    exactResult: '',
    approxResult: '0.7390851332',
    latex: 'x\\approx 0.7390851332',
    storedValue: { text: '0.7390851332', angleMode: 'RAD', isApproximate: true },
  },
  {
    ageMinutes: 3 * DAY_MINUTES + 12,
    kind: 'equation',
    input: '√x=-1',
    exactResult: 'No solution',
    isVerbal: true,
    storedValue: null,
  },
  {
    ageMinutes: 3 * DAY_MINUTES + 20,
    kind: 'set',
    input: '{1,2}∪{2,5}',
    exactResult: '{1,2,5}',
    latex: '\\{1,\\,2,\\,5\\}',
  },
  {
    ageMinutes: 3 * DAY_MINUTES + 25,
    kind: 'arithmetic',
    input: '2^200',
    exactResult: (2n ** 200n).toString(),
    approxResult: '1.606938044e60',
  },
  {
    ageMinutes: 4 * DAY_MINUTES,
    kind: 'equation',
    input: 'x^2-5x+6=0',
    exactResult: '{2,3}',
    latex: 'x=2,\\ x=3',
    pinned: true,
  },
  {
    ageMinutes: 6 * DAY_MINUTES,
    kind: 'arithmetic',
    input: 'sin(60)',
    angleMode: 'DEG',
    exactResult: 'sqrt(3)/2',
    latex: '\\frac{\\sqrt{3}}{2}',
    approxResult: '0.8660254038',
  },
];

const DEFINITIONS: Sample<Definition, 'type' | 'name' | 'body'>[] = [
  { ageMinutes: 0, type: 'function', name: 'f', params: ['x'], body: 'x^2+1', description: 'Homework 4' },
  { ageMinutes: 1, type: 'variable', name: 'A', body: '[[1,2],[3,4]]' },
  { ageMinutes: 2, type: 'constant', name: 'a', body: 'b+1' },
  { ageMinutes: 80, type: 'function', name: 'h', params: ['x'], body: 'f(x)-2x' },
  { ageMinutes: 95, type: 'variable', name: 'B', body: '[[1,2],[2,4]]' },
  { ageMinutes: DAY_MINUTES, type: 'constant', name: 'rate', body: '0.045', description: 'Yearly interest' },
  {
    ageMinutes: 6 * DAY_MINUTES,
    type: 'function',
    name: 'hyp',
    params: ['p', 'q'],
    body: 'sqrt(p^2+q^2)',
    description: 'Hypotenuse',
  },
];

const MEMORY = {
  main: { text: '14', angleMode: 'RAD' },
  slots: {
    1: { text: '2*sqrt(2)', angleMode: 'RAD' },
    2: { text: '3/8', angleMode: 'RAD' },
    3: { text: '1250', angleMode: 'RAD' },
    5: { text: 'pi/6', angleMode: 'RAD' },
  },
};

export function createSampleEntries(): Record<string, string> {
  return {
    history: serializeRecord(CALCULATIONS.map(buildHistoryEntry)),
    definitions: serializeRecord(DEFINITIONS.map(buildDefinition)),
    memory: serializeRecord(MEMORY),
  };
}

/** Returns a history of `entryCount` different calculations, so that no two rows share a typesetting cache entry. */
export function createLargeHistoryEntries(entryCount: number): Record<string, string> {
  const entries = Array.from({ length: entryCount }, (_, index) => {
    const [ageMinutes, factor] = [index * 37, index + 2];
    return buildHistoryEntry(
      index % 2 === 0
        ? {
            ageMinutes,
            kind: 'derivative',
            input: `d/dx(sin(${factor}x))`,
            exactResult: `${factor}*cos(${factor}*x)`,
            latex: `${factor} \\operatorname{cos}(${factor} x)`,
          }
        : {
            ageMinutes,
            kind: 'arithmetic',
            input: `1/${factor}^2`,
            exactResult: `1/${factor ** 2}`,
            latex: `\\frac{1}{${factor ** 2}}`,
            approxResult: (factor ** -2).toPrecision(10),
          },
    );
  });
  return { history: serializeRecord(entries), settings: serializeRecord({ ...DEFAULT_SETTINGS, historyLimit: 5000 }) };
}

function buildHistoryEntry({ ageMinutes, ...fields }: (typeof CALCULATIONS)[number]): HistoryEntry {
  return {
    id: randomUUID(),
    approxResult: null,
    pinned: false,
    createdAt: createTimestamp(ageMinutes),
    angleMode: 'RAD',
    ...fields,
  };
}

function buildDefinition({ ageMinutes, ...fields }: (typeof DEFINITIONS)[number]): Definition {
  return { id: randomUUID(), params: [], description: null, updatedAt: createTimestamp(ageMinutes), ...fields };
}

function createTimestamp(ageMinutes: number): string {
  return dayjs().subtract(ageMinutes, 'minute').toISOString();
}
