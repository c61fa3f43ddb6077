import { once } from "node:events";
import { createServer, type IncomingMessage } from "node:http";
import type { AddressInfo } from "node:net";
import { text as readText } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";

import { IDEMPOTENCY_KEY_HEADER, SERVER_TIME_HEADER } from "@remada/core/api/endpoint";
import type { Registration } from "@remada/core/api/users";
import { DomainError } from "@remada/core/errors";

import { addAccount } from "./account-routes";
import { dispatchRequest, type Reply } from "./dispatch";
import { SchoolState } from "./state";

type Faults = {
  /** Delays the response. The request takes effect at once. */
  delayMs?: number;
  /** Responds with an HTML page and this status, as a proxy or a captive portal does. */
  htmlStatus?: number;
  /** Responds with the API's 500. */
  isFailing?: boolean;
  /** Drops the connection. */
  isUnreachable?: boolean;
};

export type StandInServer = { url: string; setFaults: (faults: Faults) => void; stop: () => void };

/** Starts an in-memory API on loopback whose only account is `admin`. */
export async function startStandInServer(
  admin: Registration,
  clock: () => Date,
): Promise<StandInServer> {
  const state = new SchoolState();
  const storedReplies = new Map<string, Reply>();
  let faults: Faults = {};
  addAccount(state, admin, clock());

  function getReply(request: IncomingMessage, bodyText: string): Reply {
    const key = request.headers[IDEMPOTENCY_KEY_HEADER];
    const fingerprint = JSON.stringify([
      key,
      request.headers.authorization,
      request.method,
      request.url,
      bodyText,
    ]);
    try {
      if (faults.isFailing) throw new DomainError("internal_error");
      const reply =
        storedReplies.get(fingerprint) ?? dispatchRequest(state, request, bodyText, clock());
      if (key) storedReplies.set(fingerprint, reply);
      return reply;
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      return { status: error.status, body: error.toResponse() };
    }
  }

  const server = createServer(async (request, response) => {
    const { delayMs = 0, htmlStatus, isUnreachable } = faults;
    if (isUnreachable) return response.destroy();
    if (htmlStatus)
      return response
        .writeHead(htmlStatus, { "content-type": "text/html" })
        .end("<h1>Not the API</h1>");

    const { status, body } = getReply(request, await readText(request));
    await sleep(delayMs, undefined, { ref: false });
    const headers = {
      "content-type": "application/json",
      [SERVER_TIME_HEADER]: clock().toISOString(),
    };
    return response.writeHead(status, headers).end(JSON.stringify(body));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    setFaults: (newFaults) => {
      faults = newFaults;
    },
    stop: () => server.close().closeAllConnections(),
  };
}
