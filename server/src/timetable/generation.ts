import { getBookingWindow, getRioDate, listDates } from "@remada/core/rio-time";
import { hasStarted } from "@remada/core/rules/slot-rules";
import type { FastifyInstance } from "fastify";

import type { Database } from "../database/connection";
import { runTransaction } from "../database/transaction";
import { coversDate, filterCurrentTemplates } from "./seasons";
import { slots, slotTemplates, type StoredTemplate } from "./tables";

/** Inserts the window's missing slots for `templates`. Never changes an existing slot. */
export async function generateSlots(
  db: Database,
  templates: StoredTemplate[],
  now: Date,
): Promise<void> {
  const window = getBookingWindow(now);
  const dates = listDates(window.date, window.to);
  const values = templates.flatMap((template) => {
    const { id, series_id, start_time, duration_min, teacher_id, capacity } = template;
    return dates
      .filter((date) => coversDate(template, date) && !hasStarted({ date, start_time }, now))
      .map((date) => ({
        template_id: id,
        series_id,
        date,
        start_time,
        duration_min,
        teacher_id,
        capacity,
      }));
  });
  if (values.length > 0) await db.insert(slots).values(values).onConflictDoNothing();
}

/**
 * Fills the window before the first request of each Rio date. Unlike a timer, this leaves no
 * interval after midnight or downtime in which a request can see an incomplete window.
 */
export function addDailyGeneration(app: FastifyInstance): void {
  const { db: pooledDatabase, clock } = app.dependencies;
  let generatedDate: string | undefined;
  let generation: Promise<void> | undefined;

  async function fillWindow(): Promise<void> {
    generatedDate = await runTransaction(pooledDatabase, "exclusive", async (db) => {
      const now = clock();
      await generateSlots(
        db,
        await db.select().from(slotTemplates).where(filterCurrentTemplates(now)),
        now,
      );
      return getRioDate(now);
    });
  }

  app.addHook("preHandler", async () => {
    if (generatedDate === getRioDate(clock())) return;
    generation ??= fillWindow().finally(() => {
      generation = undefined;
    });
    await generation;
  });
}
