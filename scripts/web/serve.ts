import { once } from 'node:events';
import { createServer, type Server } from 'node:http';

import sirv from 'sirv';

const DEFAULT_PORT = 8081;

/** Serves a folder on loopback. Any path that is not a file gets index.html, since the app has routes of its own. */
export async function serveFolder(folder: string, port: number): Promise<Server> {
  // `dev` looks files up at each request, so a rebuild needs no restart.
  const server = createServer(sirv(folder, { single: true, etag: true, dev: true })).listen(port, '127.0.0.1');
  await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE' ? new Error(`Port ${port} is in use. Set PORT to another.`) : error;
  });
  return server;
}

export function appPort(): number {
  const port = Number(process.env.PORT || DEFAULT_PORT);
  if (Number.isInteger(port) && port > 0 && port < 65_536) return port;
  throw new Error(`PORT is "${process.env.PORT}", but must be a number from 1 to 65535.`);
}

export async function serveApp(folder: string): Promise<void> {
  await serveFolder(folder, appPort());
  console.log(`Groovebox is at http://127.0.0.1:${appPort()}`);
}
