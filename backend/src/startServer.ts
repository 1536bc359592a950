import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { type AppOptions, createApp } from './app';
import { schedulePurge } from './services/purge';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_POLL_INTERVAL_MS = 50;
// Above the 60 s idle timeout of common proxies, so a proxy never reuses a connection that is being closed.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface RunningServer {
  port: number;
  /** Stops listening, lets the requests in progress finish, and closes the database. */
  close(): Promise<void>;
}

/** Serves the API and runs the purge. Without `host`, it listens on every interface. */
export async function startServer(options: AppOptions, port: number, host?: string): Promise<RunningServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, createApp(options));
  await once(server.listen({ port, host }), 'listening');
  const cancelPurge = schedulePurge(options);

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      cancelPurge();
      // server.close ends only the connections that are idle at the time of the call.
      const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_POLL_INTERVAL_MS);
      const timeoutTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearInterval(idleTimer);
      clearTimeout(timeoutTimer);
      options.database.close();
    },
  };
}

/** Later signals are ignored: a terminal and a parent process both forward Ctrl-C. */
export function closeOnSignal(server: RunningServer): void {
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      closing ??= server.close();
    });
  }
}
