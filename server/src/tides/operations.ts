import type { NewTide, TideEntry } from "@remada/core/api/tides";
import { DomainError } from "@remada/core/errors";
import { between, eq } from "drizzle-orm";

import type { Database } from "../database/connection";
import { requireRow } from "../database/queries";
import { tideEntries } from "./tables";

export function listTides(db: Database, date: string, to: string = date): Promise<TideEntry[]> {
  return db
    .select()
    .from(tideEntries)
    .where(between(tideEntries.date, date, to))
    .orderBy(tideEntries.date, tideEntries.time);
}

export async function createTide(db: Database, tide: NewTide): Promise<TideEntry> {
  const [entry] = await db.insert(tideEntries).values(tide).onConflictDoNothing().returning();
  if (!entry) throw new DomainError("duplicate_tide");
  return entry;
}

export async function deleteTide(db: Database, tideId: string): Promise<void> {
  requireRow(await db.delete(tideEntries).where(eq(tideEntries.id, tideId)).returning());
}
