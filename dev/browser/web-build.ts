import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createReadStream, statSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';

/** Exports the dev entry point for the browser. Expects `generated/` to be up to date. */
export async function exportWebBuild(outputDirectory: string): Promise<void> {
  const args = ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', path.resolve(outputDirectory)];
  await promisify(execFile)('npx', args, { cwd: 'dev', env: { ...process.env, NODE_ENV: 'production' } });
}

/** Serves `buildDirectory` on a free loopback port. Any path that is not a file is a route of the app. */
export async function serveWebBuild(buildDirectory: string): Promise<{ url: string; close(): void }> {
  const server = createServer((request, response) => {
    const filePath = path.join(buildDirectory, new URL(request.url ?? '/', 'http://localhost').pathname);
    const isFile = statSync(filePath, { throwIfNoEntry: false })?.isFile();
    createReadStream(isFile ? filePath : path.join(buildDirectory, 'index.html')).pipe(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const address = server.address();
  if (address === null || typeof address === 'string') throw new Error(`expected a TCP address, received ${address}`);
  return { url: `http://127.0.0.1:${address.port}`, close: () => server.close() };
}
