const LOOPBACK_HOSTNAME_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/;

/** Tokens travel in every request, so cleartext is allowed only where it does not leave the device. */
export function assertBackendUrl(baseUrl: string): void {
  const { protocol, hostname } = new URL(baseUrl);
  if (protocol === 'https:' || (protocol === 'http:' && LOOPBACK_HOSTNAME_PATTERN.test(hostname))) return;
  throw new RangeError(`baseUrl ${baseUrl} must use https, unless its host is loopback`);
}
