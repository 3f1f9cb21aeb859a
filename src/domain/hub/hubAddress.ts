const MAX_ADDRESS_LENGTH = 300;

const ADDRESS_PATTERN =
  /^(?:(https?):\/\/)?(?:[^/@]*@)?(\[[\da-f:.]+\]|[^\s/:?#@[\]\\]+)(?::(\d{1,5}))?(?:[/?#].*)?$/;
const BARE_IPV6_PATTERN = /^[\da-f]*(:[\da-f]*){2,7}$/;
const HOST_NAME_PATTERN = /^[a-z\d_]([a-z\d_-]*\.)*[a-z_][a-z\d_-]*\.?$|^[a-z]$/;
const DEFAULT_PORTS: Record<string, number> = { http: 80, https: 443 };

/** A URL parser would read "192.168.1" as 192.168.0.1 and "010" as octal, which are other machines. */
function normalizeHost(host: string): string | null {
  if (host.startsWith('[')) return host;
  if (!/^[\d.]+$/.test(host)) return HOST_NAME_PATTERN.test(host) ? host.replace(/\.$/, '') : null;
  const octets = host.split('.');
  const isValid = octets.length === 4 && octets.every((octet) => octet !== '' && Number(octet) <= 255);
  return isValid ? octets.map(Number).join('.') : null;
}

/** Returns the origin of an IP address or host name, typed with or without scheme, port and path, or null. */
export function parseHubAddress(text: string): string | null {
  const address = text.trim().toLowerCase();
  if (address.length > MAX_ADDRESS_LENGTH) return null;
  const match = ADDRESS_PATTERN.exec(BARE_IPV6_PATTERN.test(address) ? `[${address}]` : address);
  const [, scheme = 'http', typedHost = '', portText] = match ?? [];
  const host = normalizeHost(typedHost);
  const port = portText === undefined ? DEFAULT_PORTS[scheme] : Number(portText);
  if (!host || !port || port > 65_535) return null;
  return `${scheme}://${host}${port === DEFAULT_PORTS[scheme] ? '' : `:${port}`}`;
}

/** Returns the origin as a user would type it. */
export function formatHubAddress(url: string): string {
  return url.replace(/^http:\/\//, '');
}
