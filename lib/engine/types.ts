import type { Ref } from 'react';

import type { EvalResult, EvaluateOptions } from '@/engine/protocol';

export interface Engine {
  /**
   * Evaluates `input` after every earlier request. Never rejects: a failure is a result with status `error` or
   * `timeout`, and aborting `signal` resolves at once with status `idle`.
   */
  evaluate(input: string, options: EvaluateOptions, signal?: AbortSignal): Promise<EvalResult>;
}

export interface EnginePageHandle {
  postMessage(data: string): void;
}

/** The props of a component that loads the engine page and exchanges strings with it. */
export interface EnginePageProps {
  ref: Ref<EnginePageHandle>;
  uri: string;
  onLoad(): void;
  onMessage(data: string): void;
  /** The page failed to load, or its process ended. */
  onCrash(): void;
}
