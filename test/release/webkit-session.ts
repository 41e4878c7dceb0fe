import { spawn } from 'node:child_process';

import { vi } from 'vitest';

const DRIVER_PORT = 4723;

async function sendCommand(method: 'GET' | 'POST' | 'DELETE', route: string, parameters?: object) {
  const response = await fetch(`http://127.0.0.1:${DRIVER_PORT}${route}`, { method, body: JSON.stringify(parameters) });
  const { value } = await response.json();
  if (!response.ok) throw new Error(`WebDriver command ${method} ${route} failed: ${JSON.stringify(value)}`);
  return value;
}

/** Opens `url` in WebKitGTK through its WebDriver server. */
export async function openWebKitSession(url: string) {
  const driver = spawn('WebKitWebDriver', [`--port=${DRIVER_PORT}`], { stdio: 'ignore' });
  process.once('exit', () => driver.kill());
  await vi.waitFor(() => sendCommand('GET', '/status'), { timeout: 20_000 });
  const { sessionId } = await sendCommand('POST', '/session', { capabilities: {} });
  await sendCommand('POST', `/session/${sessionId}/url`, { url });

  return {
    /** Calls `pageFunction` in the page, and resolves to the value that it resolves to. */
    evaluate: (pageFunction: (argument: never) => unknown, argument: unknown) =>
      sendCommand('POST', `/session/${sessionId}/execute/sync`, {
        script: `return (${pageFunction})(arguments[0])`,
        args: [argument],
      }),
    async close() {
      await sendCommand('DELETE', `/session/${sessionId}`);
      driver.kill();
    },
  };
}
