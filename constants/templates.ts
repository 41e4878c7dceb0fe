/** Returns the editor template of a call with `argumentCount` empty boxes, such as `nCr(▢,▢)`. */
export function createCallTemplate(name: string, argumentCount: number): string {
  return `${name}(${Array.from({ length: argumentCount }, () => '▢').join(',')})`;
}
