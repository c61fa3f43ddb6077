import { createHmac } from "node:crypto";

import { IDEMPOTENCY_KEY_HEADER } from "@remada/core/api/endpoint";
import { eq } from "drizzle-orm";
import type { FastifyRequest } from "fastify";

import type { Database } from "../database/connection";
import { defineStatement } from "../database/queries";
import { idempotencyRecords } from "./tables";

/** The key is the HMAC secret and is never stored, so the digest cannot reveal a body's password. */
export function getRequestDigest(request: FastifyRequest): string | undefined {
  const key = request.headers[IDEMPOTENCY_KEY_HEADER];
  if (typeof key !== "string" || key === "") return undefined;
  return createHmac("sha256", key)
    .update(JSON.stringify([request.actor.id, request.method, request.url, request.body]))
    .digest("base64url");
}

export const storeResponse = defineStatement<[digest: string, responseJson: string, now: string]>(
  "insert_idempotency_record",
  "insert into idempotency_records (digest, response, created_at) values ($1, $2, $3)",
);

export async function findStoredResponse(db: Database, digest: string): Promise<unknown> {
  const [record] = await db
    .select()
    .from(idempotencyRecords)
    .where(eq(idempotencyRecords.digest, digest));
  return record?.response;
}
