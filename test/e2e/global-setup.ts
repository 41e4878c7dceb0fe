import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { TestProject } from 'vitest/node';

import { exportWebBuild, serveWebBuild } from '@/dev/browser/web-build';

declare module 'vitest' {
  interface ProvidedContext {
    appUrl: string;
  }
}

/** Builds and serves the app once for all browser tests. */
export default async function setUpWebBuild(project: TestProject) {
  const buildDirectory = await mkdtemp(path.join(tmpdir(), 'surd-web-'));
  await exportWebBuild(buildDirectory);
  const server = await serveWebBuild(buildDirectory);
  project.provide('appUrl', server.url);

  return async () => {
    server.close();
    await rm(buildDirectory, { recursive: true });
  };
}
