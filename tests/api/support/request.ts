export interface RequestOptions {
  /** Serialized as JSON. */
  body?: unknown;
  /** Sent unchanged, in place of `body`. */
  rawBody?: BodyInit;
  accessToken?: string;
  headers?: Record<string, string>;
}

/** The response's `body` is parsed if it is JSON, and text otherwise. */
export async function sendRequest(
  method: string,
  url: string,
  { body, rawBody, accessToken, headers }: RequestOptions = {},
) {
  const response = await fetch(url, {
    method,
    body: rawBody ?? JSON.stringify(body),
    headers: {
      'content-type': 'application/json',
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      ...headers,
    },
  });
  const isJson = response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    body: isJson ? await response.json() : await response.text(),
  };
}
