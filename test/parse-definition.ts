import type { EngineDefinition } from '@/engine/protocol';

/** Parses a definition such as `r=3/4` or `f(x,y)=x*y`. */
export function parseDefinition(source: string): EngineDefinition {
  const [signature, body] = source.split(/=(.*)/);
  const [name, ...params] = signature.replace(')', '').split(/[(,]/);
  return { type: params.length > 0 ? 'function' : 'variable', name, params, body };
}
