import { writeFile } from 'node:fs/promises';

import { build } from 'esbuild';

const ENTRY_MODULE = 'lib/typesetting/mathjax-entry';

/** Writes `generated/mathjax.js` and its type declarations. */
export async function buildMathJax(): Promise<void> {
  await build({
    entryPoints: [`${ENTRY_MODULE}.ts`],
    outfile: 'generated/mathjax.js',
    bundle: true,
    format: 'cjs',
    target: 'es2020',
    // The default font loads its glyphs at run time; the TeX font is complete.
    alias: { '#default-font': '@mathjax/mathjax-tex-font/mjs' },
  });
  await writeFile('generated/mathjax.d.ts', `export * from '@/${ENTRY_MODULE}';\n`);
}
