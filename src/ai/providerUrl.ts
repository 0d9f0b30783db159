export interface ProviderAddress {
  /** Lowercase, with the port unless it is 443. The user sees it and consents to it. */
  host: string;
  /** `host` with the port always written. */
  authority: string;
  endpointUrl: string;
}

const HTTPS_PORT = 443;
const MAX_PORT = 65_535;
const MAX_HOSTNAME_LENGTH = 253;
const MAX_BASE_URL_LENGTH = 2000;
const COMPLETIONS_PATH = '/chat/completions';

const BASE_URL = /^https:\/\/([a-z\d.-]+)(?::([1-9]\d*))?(\/[\w./~:%+=-]*)?$/i;
const DNS_LABEL = /^[a-z\d](?:[a-z\d-]{0,61}[a-z\d])?$/;
const NUMERIC_LABEL = /^(?:\d+|0x[a-f\d]*)$/;
const IPV4_OCTET = /^(?:25[0-5]|2[0-4]\d|1\d\d|[1-9]?\d)$/;
const DOT_SEGMENT = /^(?:\.|%2e){1,2}$/i;
const INVALID_ESCAPE = /%(?![a-f\d]{2})/i;

function isValidHostname(hostname: string): boolean {
  const labels = hostname.split('.');
  // Resolvers read `0x7f.1` or `2130706433` as an address that the user would not recognize.
  if (NUMERIC_LABEL.test(labels[labels.length - 1])) {
    return labels.length === 4 && labels.every(label => IPV4_OCTET.test(label));
  }
  return (
    hostname.length <= MAX_HOSTNAME_LENGTH &&
    labels.every(label => DNS_LABEL.test(label))
  );
}

/**
 * Returns null unless `baseUrl` is an https URL that every parser reads alike: ASCII, with no
 * user information, query, fragment, backslash or dot segment. React Native's `URL` is not used
 * because it reports the host of `https://a.example/x@b.example` as `b.example`.
 */
export function parseProviderUrl(baseUrl: string): ProviderAddress | null {
  const match =
    baseUrl.length <= MAX_BASE_URL_LENGTH ? BASE_URL.exec(baseUrl) : null;
  if (match === null) {
    return null;
  }
  const hostname = match[1].toLowerCase();
  const port = Number(match[2] ?? HTTPS_PORT);
  const segments = (match[3] ?? '').split('/').filter(Boolean);
  if (
    !isValidHostname(hostname) ||
    port > MAX_PORT ||
    segments.some(part => DOT_SEGMENT.test(part) || INVALID_ESCAPE.test(part))
  ) {
    return null;
  }
  const authority = `${hostname}:${port}`;
  const host = port === HTTPS_PORT ? hostname : authority;
  const path = segments.map(segment => `/${segment}`).join('');
  // Providers document either the base or the whole endpoint, and users paste both.
  const suffix = path.endsWith(COMPLETIONS_PATH) ? '' : COMPLETIONS_PATH;
  return { host, authority, endpointUrl: `https://${host}${path}${suffix}` };
}

export function getProviderHost(baseUrl: string): string | null {
  return parseProviderUrl(baseUrl)?.host ?? null;
}
