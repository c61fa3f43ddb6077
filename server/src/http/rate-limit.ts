import { DomainError } from "@remada/core/errors";
import { addMilliseconds } from "@remada/core/rio-time";
import { and, eq, type SQL, sql } from "drizzle-orm";

import type { Database } from "../database/connection";
import { requireRow } from "../database/queries";
import { hashText } from "./digest";
import { rateLimitCounters as counters } from "./tables";

export type RateLimit = {
  subject: string;
  network?: string;
  maxAttempts: number;
  windowMs: number;
};

function matchCounter({
  subject,
  network,
}: Pick<RateLimit, "subject" | "network">): SQL | undefined {
  return and(
    eq(counters.subject_hash, hashText(subject)),
    network === undefined ? undefined : eq(counters.network, network),
  );
}

/** Counts one attempt or throws rate_limited. `db` is a transaction, so a rejection counts nothing. */
export async function consumeAttempt(db: Database, limit: RateLimit, now: Date): Promise<void> {
  const hasReset = sql`${counters.resets_at} <= ${now.toISOString()}`;
  const counter = await db
    .insert(counters)
    .values({
      subject_hash: hashText(limit.subject),
      network: limit.network ?? "",
      attempt_count: 1,
      resets_at: addMilliseconds(now, limit.windowMs).toISOString(),
    })
    .onConflictDoUpdate({
      target: [counters.subject_hash, counters.network],
      set: {
        attempt_count: sql`case when ${hasReset} then 1 else ${counters.attempt_count} + 1 end`,
        resets_at: sql`case when ${hasReset} then excluded.resets_at else ${counters.resets_at} end`,
      },
    })
    .returning()
    .then(requireRow);
  if (counter.attempt_count <= limit.maxAttempts) return;
  const retryAfterSeconds = Math.ceil((Date.parse(counter.resets_at) - now.getTime()) / 1000);
  throw new DomainError("rate_limited", { retry_after_seconds: retryAfterSeconds });
}

export async function releaseAttempt(db: Database, limit: RateLimit): Promise<void> {
  await db
    .update(counters)
    .set({ attempt_count: sql`greatest(${counters.attempt_count} - 1, 0)` })
    .where(matchCounter(limit));
}

/** Clears the counter of `limit`. Without `network`, clears its subject on every network. */
export async function resetAttempts(db: Database, limit: RateLimit): Promise<void> {
  await db.delete(counters).where(matchCounter(limit));
}
