import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';
import type { Settings } from '../settings';

// A paused player holds its stream open, and picks it up again by range if it is cut.
const GRACE_MS = 2000;

export interface Listener {
  port: number;
  /** Takes no more requests, and gives those under way a moment to finish. */
  stop(): Promise<void>;
}

export async function listen(app: Hono, settings: Settings): Promise<Listener> {
  const server = createServer(getRequestListener(app.fetch));
  server.setTimeout(settings.stallSeconds * 1000);
  server.listen(settings.port, settings.listenAddress);
  await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new Error(explain(error, settings));
  });

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      const cutOff = setTimeout(() => server.closeAllConnections(), GRACE_MS);
      await once(server.close(), 'close');
      clearTimeout(cutOff);
    },
  };
}

function explain(error: NodeJS.ErrnoException, { port, listenAddress }: Settings): string {
  switch (error.code) {
    case 'EADDRINUSE':
      return `Port ${port} is already in use. Stop the program that has it, or set PORT to another.`;
    case 'EACCES':
      return `This user may not listen on port ${port}. Set PORT to one above 1023.`;
    case 'EADDRNOTAVAIL':
      return `LISTEN_ADDRESS (${listenAddress}) is not an address of this machine.`;
    default:
      return `Could not listen on port ${port}: ${error.message}`;
  }
}
