/** `body` is parsed when the answer is JSON, and text otherwise. */
export type Answer = {status: number; headers: Headers; body: any};

type Call = (path: string, body?: unknown) => Promise<Answer>;

export type TestClient = Record<
  'get' | 'post' | 'put' | 'patch' | 'delete',
  Call
> & {token?: string};

/** Sends bytes as a file, and anything else as JSON. No status makes it throw. */
export const createTestClient = (
  url: string,
  token?: string,
  extraHeaders: Record<string, string> = {},
): TestClient => {
  const caller =
    (method: string): Call =>
    async (path, body) => {
      const isFile = ArrayBuffer.isView(body);
      const headers = new Headers(extraHeaders);
      if (token) {
        headers.set('authorization', `Bearer ${token}`);
      }
      if (body !== undefined && !headers.has('content-type')) {
        headers.set(
          'content-type',
          isFile ? 'application/octet-stream' : 'application/json',
        );
      }
      const response = await fetch(url + path, {
        method,
        headers,
        body: isFile ? (body as Uint8Array<ArrayBuffer>) : JSON.stringify(body),
      });
      const text = await response.text();
      const isJson = response.headers.get('content-type')?.includes('json');
      return {
        status: response.status,
        headers: response.headers,
        body: isJson && text ? JSON.parse(text) : text,
      };
    };
  return {
    token,
    get: caller('GET'),
    post: caller('POST'),
    put: caller('PUT'),
    patch: caller('PATCH'),
    delete: caller('DELETE'),
  };
};

/** The body of an answer that has to succeed. */
export const ok = async (call: Promise<Answer>): Promise<any> => {
  const {status, body} = await call;
  if (status >= 300) {
    throw new Error(`Expected success, got ${status} ${JSON.stringify(body)}`);
  }
  return body;
};
