import { build, type BuildOptions } from 'esbuild';

import { CAS_SCRIPT_VARIABLE } from '@/engine/worker/messages';

/** Bundles `entryPoint` into one script for the oldest supported WebViews. */
export async function bundleScript(entryPoint: string, options: BuildOptions = {}): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entryPoint],
    bundle: true,
    minify: true,
    format: 'iife',
    charset: 'ascii',
    target: ['safari16.4', 'chrome100'],
    define: { 'process.env': '{}' },
    ...options,
    write: false,
  });
  return outputFiles[0].text;
}

/** The CAS is a separate script, so that an input that does not use it does not wait for it to be parsed. */
interface EngineSources {
  workerSource: string;
  casSource: string;
}

export async function bundleEngine(): Promise<EngineSources> {
  const [workerSource, casSource] = await Promise.all([
    bundleScript('engine/worker/worker-entry.ts'),
    bundleScript('engine/cas/script.ts', { globalName: CAS_SCRIPT_VARIABLE }),
  ]);
  return { workerSource, casSource: escapeNonAscii(casSource) };
}

/** esbuild leaves regular expressions unescaped, and one non-ASCII character doubles a string's size in memory. */
function escapeNonAscii(source: string): string {
  return source.replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}
