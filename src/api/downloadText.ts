import type {DatasetHost, HttpRequestOptions} from '../services/DatasetHost';

/** Covers the entire download, because React Native's fetch resolves only after the whole body has arrived. */
const DOWNLOAD_TIMEOUT_MS = 15_000;
const MAX_BODY_BYTES = 100_000_000;

function assertAllowedScheme(host: DatasetHost, url: string): void {
  if (!host.allowsHttp && !url.startsWith('https://')) {
    throw new Error(`URL must use https, received "${url}"`);
  }
}

function assertBodySize(url: string, byteCount: number): void {
  if (byteCount > MAX_BODY_BYTES) {
    throw new Error(`GET ${url} returned ${byteCount} bytes, the limit is ${MAX_BODY_BYTES}`);
  }
}

/** Returns the body at url. Rejects on a timeout, a status other than 200, an oversized body or a cleartext URL. */
export async function downloadText(
  host: DatasetHost,
  url: string,
  cache: HttpRequestOptions['cache'],
): Promise<string> {
  assertAllowedScheme(host, url);
  const abortController = new AbortController();
  const timeoutId = setTimeout(() => abortController.abort(), DOWNLOAD_TIMEOUT_MS);

  try {
    const response = await host.fetch(url, {signal: abortController.signal, credentials: 'omit', cache});
    if (response.status !== 200) {
      throw new Error(`GET ${url} returned status ${response.status}, expected 200`);
    }
    assertAllowedScheme(host, response.url);
    assertBodySize(url, Number(response.headers.get('content-length')));

    // content-length is absent or counts compressed bytes on most hosts, so the decoded length is checked too.
    const text = await response.text();
    assertBodySize(url, text.length);
    return text;
  } finally {
    clearTimeout(timeoutId);
  }
}
