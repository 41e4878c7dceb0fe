import { writeFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';

import { bundleEngine, bundleScript } from './bundle-engine';

/** The CAS library needs `eval`, and contains a `fetch` call that must stay blocked. */
const CONTENT_SECURITY_POLICY = "default-src 'none'; script-src 'unsafe-inline' 'unsafe-eval' blob:; worker-src blob:";
/** WebKit's parse time grows quadratically with the length of one script element. */
const CHUNK_PATTERN = /.{1,60000}/gsu;

function embedSource(name: string, source: string): string {
  return source.replace(CHUNK_PATTERN, (chunk) => `<script type="text/plain" data-source="${name}">${chunk}</script>`);
}

/** Writes the self-contained HTML file that the hidden WebView loads, and its scripts for in-process tests. */
export async function buildEnginePage(): Promise<void> {
  const [{ workerSource, casSource }, pageSource] = await Promise.all([
    bundleEngine(),
    bundleScript('engine/worker/page-entry.ts'),
  ]);
  const lines = [
    '<!doctype html>',
    '<meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">`,
    '<title>Surd engine</title>',
    embedSource('worker', workerSource),
    `<script>${pageSource}</script>`,
    // Compressed, the CAS is a quarter of the text that the page must parse before it can relay a result.
    embedSource('cas', gzipSync(casSource).toString('base64')),
  ];
  await writeFile('generated/engine.html', lines.join('\n'));
  await writeFile('generated/engine-sources.json', JSON.stringify({ workerSource, casSource }));
}
