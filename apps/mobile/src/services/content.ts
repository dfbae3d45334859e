/** The content server's two routes. These are the only requests that the app makes. */
export interface ContentHost {
  manifest(request: { etag: string | null; signal: AbortSignal }): Promise<Response>;
  media(path: string, request: { fromByte: number; signal: AbortSignal }): Promise<Response>;
  /** For players and images, which fetch by themselves. */
  mediaUrl(path: string): string;
}

export type Send = (url: string, init: RequestInit) => Promise<Response>;

export function createContentHost(address: string, send: Send = fetch): ContentHost {
  const base = address.replace(/\/+$/, '');
  const mediaUrl = (path: string) => `${base}/media/${path}`;
  const read = (url: string, headers: Record<string, string>, signal: AbortSignal) =>
    send(url, { headers, signal, credentials: 'omit' });
  return {
    manifest: ({ etag, signal }) =>
      read(`${base}/catalog/manifest`, etag ? { 'If-None-Match': etag } : {}, signal),
    media: (path, { fromByte, signal }) =>
      read(mediaUrl(path), fromByte > 0 ? { Range: `bytes=${fromByte}-` } : {}, signal),
    mediaUrl,
  };
}
