import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

/** Binds `port` on the loopback address, releases it, and returns its number. */
async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

export function findFreePort(): Promise<number> {
  return probePort(0);
}

/** Returns the port in `variableName`, or `defaultPort`. Throws if it is taken. */
export async function requireFreePort(
  variableName: string,
  defaultPort: number,
): Promise<number> {
  const port = process.env[variableName] || defaultPort;
  try {
    return await probePort(Number(port));
  } catch (error) {
    throw new Error(
      (error as NodeJS.ErrnoException).code === 'EADDRINUSE'
        ? `Port ${port} is taken. Stop its process, or set ${variableName} to another port.`
        : `${variableName} is "${port}", which is not a usable port.`,
    );
  }
}
