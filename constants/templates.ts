import { BUILTIN_FUNCTIONS, type BuiltinName } from '@/engine/builtins/functions';

/** Returns the editor template of a call with `argumentCount` empty boxes, such as `nCr(▢,▢)`. */
export function createCallTemplate(name: string, argumentCount: number): string {
  return `${name}(${Array.from({ length: argumentCount }, () => '▢').join(',')})`;
}

/** Returns the template of a built-in function. An optional parameter gets no box. */
export function createBuiltinTemplate(name: BuiltinName): string {
  const { parameterNames, requiredCount = parameterNames.length, isVariadic } = BUILTIN_FUNCTIONS[name];
  return createCallTemplate(name, isVariadic ? parameterNames.length : requiredCount);
}
