/** Pool URLs: `stratum+tcp://host:port` or `stratum+ssl://host:port`. */

export interface StratumAddress {
  host: string;
  port: number;
  tls: boolean;
}

export const stratumUrl = ({ host, port, tls }: StratumAddress) =>
  `stratum+${tls ? 'ssl' : 'tcp'}://${host}:${port}`;

/** Takes apart a URL in the form that `stratumUrl` writes. */
export function splitStratumUrl(url: string): StratumAddress | null {
  const [, scheme, host, port] = /^stratum\+(tcp|ssl):\/\/([^\s:/]+):(\d{1,5})$/.exec(url) ?? [];
  return host ? { host, port: Number(port), tls: scheme === 'ssl' } : null;
}
