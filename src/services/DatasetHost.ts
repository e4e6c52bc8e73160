export interface HttpRequestOptions {
  signal: AbortSignal;
  credentials: 'omit';
  cache: 'default' | 'no-store';
}

export interface HttpResponse {
  status: number;
  /** The URL after redirects. */
  url: string;
  headers: {get(name: string): string | null};
  text(): Promise<string>;
}

/** The static file host, which is the only server that the app contacts. */
export interface DatasetHost {
  manifestUrl: string;
  /** True only in debug builds, which may download from a development machine. */
  allowsHttp: boolean;
  fetch(url: string, options: HttpRequestOptions): Promise<HttpResponse>;
}
