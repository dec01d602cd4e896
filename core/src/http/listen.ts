/** Opens and closes a host's HTTP server. */

/** What is used of Node's server, which the host makes and hands in. */
interface HttpServer {
  listen(port: number, host: string, onListening: () => void): unknown;
  once(event: 'error', listener: (error: Error) => void): unknown;
  address(): { port: number } | string | null;
  close(onClosed: () => void): unknown;
  closeAllConnections?(): void;
}

const CLOSING_GRACE_MS = 5000;

/** Port 0 takes any free port. */
export async function listen(server: HttpServer, host: string, wantedPort: number) {
  await new Promise<void>((resolve, reject) => {
    server.once('error', reject);
    server.listen(wantedPort, host, resolve);
  });
  const { port } = server.address() as { port: number };

  return {
    port,
    url: `http://${host.includes(':') ? `[${host}]` : host}:${port}`,
    /** Lets running requests finish, then cuts off any that linger. */
    async close() {
      const cutOff = setTimeout(() => server.closeAllConnections?.(), CLOSING_GRACE_MS);
      await new Promise<void>((resolve) => server.close(() => resolve()));
      clearTimeout(cutOff);
    },
  };
}
