import { Worker } from 'node:worker_threads';

import { type WorkerHandle, type WorkerListeners, WorkerSupervisor } from '@/engine/worker/supervisor';
import { EngineClient } from '@/lib/engine/client';
import type { Engine } from '@/lib/engine/types';
import { bundleEngine } from '@/scripts/bundle-engine';

import { CAS_INPUT } from './engine-inputs';

const MAX_HEAP_SIZE_MB = 512;
const WARM_UP_INPUTS = [CAS_INPUT, 'x^2-2x-1=0', 'integrate(x*cos(x),x,0,1)', 'lim(tan(x)/x,x,0)'];

function createThread(workerSource: string, { onMessage, onError }: WorkerListeners): WorkerHandle {
  // A thread's parent port has the part of a Web Worker's `self` that the engine uses.
  const source = `((self) => {${workerSource}})(require('node:worker_threads').parentPort)`;
  return new Worker(source, {
    eval: true,
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_SIZE_MB },
  })
    .on('message', onMessage)
    .on('error', (error) => {
      console.error(String(error));
      onError();
    });
}

/** Runs the app's engine bundle in a Node worker thread. The thread keeps the process alive. */
export async function createThreadEngine(): Promise<Engine> {
  const { workerSource, casSource } = await bundleEngine();
  let supervisor: WorkerSupervisor;
  const client = new EngineClient({
    postMessage: (message) => supervisor.handleMessage(message),
    remountPage: startSupervisor,
  });

  function startSupervisor(): void {
    supervisor = new WorkerSupervisor({
      createWorker: (listeners) => createThread(workerSource, listeners),
      readCasSource: async () => casSource,
      onMessage: (message) => client.handlePageMessage(message),
    });
    client.handlePageLoad();
  }

  startSupervisor();
  return client;
}

/** Loads the CAS and compiles the common code paths, so that timings measure evaluation alone. */
export async function warmUpEngine(engine: Engine): Promise<void> {
  for (const input of WARM_UP_INPUTS)
    await engine.evaluate(input, { angleMode: 'RAD', precision: 10, budgetMs: 10_000 });
}
