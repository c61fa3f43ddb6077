export type TestResponse = { status: number; body: any; headers: Headers };

export function createHttpClient(baseUrl: string, token?: string) {
  async function sendRequest(
    method: string,
    path: string,
    body?: unknown,
    headers = {},
  ): Promise<TestResponse> {
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { "content-type": "application/json" }),
        ...headers,
      },
      body: typeof body === "string" ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get("content-type")?.includes("json");
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  /** Sends a request and, if the server asks, sends it again confirmed with `choices`. */
  async function sendConfirmed(method: string, path: string, body?: object, choices = {}) {
    const first = await sendRequest(method, path, body);
    if (first.body.error?.code !== "confirmation_required") return { ...first, effect: undefined };
    const effect = first.body.error.details;
    const confirmation = { ...choices, confirm: effect.confirm };
    const separator = path.includes("?") ? "&" : "?";
    const second =
      method === "DELETE"
        ? await sendRequest(method, `${path}${separator}${new URLSearchParams(confirmation)}`)
        : await sendRequest(method, path, { ...body, ...confirmation });
    return { ...second, effect };
  }

  return {
    sendRequest,
    sendConfirmed,
    get: (path: string) => sendRequest("GET", path),
    post: (path: string, body?: unknown, headers?: object) =>
      sendRequest("POST", path, body, headers),
    put: (path: string, body: unknown) => sendRequest("PUT", path, body),
    patch: (path: string, body: unknown) => sendRequest("PATCH", path, body),
    delete: (path: string) => sendRequest("DELETE", path),
    getBody: (path: string) => sendRequest("GET", path).then(requireSuccess),
    getItems: async (path: string): Promise<any[]> =>
      requireSuccess(await sendRequest("GET", path)).items,
  };
}

export function requireSuccess({ status, body }: TestResponse) {
  if (status >= 300)
    throw new Error(`Expected a 2xx status, got ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** Summarizes a response as "201", "409 slot_full" or "422 invalid_input email:required". */
export function summarizeResponse({ status, body }: TestResponse): string {
  const issues =
    body.error?.details.issues?.map(({ field, code }: any) => `${field}:${code}`) ?? [];
  return [status, body.error?.code, ...issues].filter(Boolean).join(" ");
}
