import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

/** Binds and releases a loopback port, and returns its number. Port 0 picks a free one; a port in use rejects. */
export async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}
