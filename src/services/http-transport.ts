import {
  type Endpoint,
  IDEMPOTENCY_KEY_HEADER,
  SERVER_TIME_HEADER,
} from "@remada/core/api/endpoint";
import { endpoints } from "@remada/core/api/endpoints";
import { errorResponseSchema, isErrorCode } from "@remada/core/errors";
import { type AxiosResponse, create as createAxios, isAxiosError } from "axios";

import { RequestError } from "./request-error";
import type { RequestOptions } from "./school-api";

const REQUEST_TIMEOUT_MS = 15_000;

/** Connects the transport to the app's session, clock and connection state. */
export type TransportBindings = {
  getAccessToken: () => string | undefined;
  onServerResponse: (serverTime: Date) => void;
  onServerUnreachable: () => void;
  onUnauthenticated: () => void;
};

export type RequestInput = { params?: { id: string }; query?: object; body?: object };
export type Transport = (
  endpoint: Endpoint,
  input: RequestInput,
  options?: RequestOptions,
) => Promise<unknown>;

function parseResponse(endpoint: Endpoint, { status, data }: AxiosResponse<unknown>): unknown {
  if (status < 300) {
    const body = endpoint.response.safeParse(data);
    if (body.success) return body.data;
  }
  const error = errorResponseSchema.safeParse(data).data?.error;
  if (error && isErrorCode(error.code)) throw new RequestError(error.code, error.details);
  throw new RequestError("invalid_response");
}

function toNetworkError(error: unknown): RequestError {
  const isTimeout = isAxiosError(error) && error.code === "ETIMEDOUT";
  return new RequestError(isTimeout ? "timeout" : "unreachable");
}

export function createHttpTransport(baseUrl: string, bindings: TransportBindings): Transport {
  const http = createAxios({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
  });

  // One timeout may be a slow request. If the health check times out too, the server is unreachable.
  function handleNetworkError(endpoint: Endpoint, { code }: RequestError): void {
    if (code === "unreachable" || endpoint === endpoints.health.check)
      bindings.onServerUnreachable();
    else sendRequest(endpoints.health.check, {}).catch(() => {});
  }

  const sendRequest: Transport = async (endpoint, { params, query, body }, options) => {
    const token = bindings.getAccessToken();
    const needsToken = endpoint.access !== "public";
    if (needsToken && !token) throw new RequestError("session_changed");

    const response = await http
      .request<unknown>({
        method: endpoint.method,
        url: endpoint.path.replace(":id", encodeURIComponent(params?.id ?? "")),
        params: query,
        data: body,
        headers: {
          authorization: needsToken ? `Bearer ${token}` : undefined,
          // false stops axios from labelling an empty POST as a form.
          "content-type": body ? "application/json" : false,
          [IDEMPOTENCY_KEY_HEADER]: options?.idempotencyKey,
        },
      })
      .catch(toNetworkError);

    // A late response to the previous user's request must have no effect on the next user.
    if (bindings.getAccessToken() !== token) throw new RequestError("session_changed");

    if (response instanceof RequestError) {
      handleNetworkError(endpoint, response);
      throw response;
    }
    // Only the API sends this header. A captive portal or a proxy's error page does not.
    const serverTime = Date.parse(String(response.headers[SERVER_TIME_HEADER]));
    if (Number.isNaN(serverTime)) {
      bindings.onServerUnreachable();
      throw new RequestError("invalid_response");
    }
    bindings.onServerResponse(new Date(serverTime));
    if (needsToken && response.status === 401) bindings.onUnauthenticated();
    return parseResponse(endpoint, response);
  };
  return sendRequest;
}
