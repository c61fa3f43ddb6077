import type { AccountFields } from "@remada/core/api/users";
import { addMilliseconds, DAY_MS } from "@remada/core/rio-time";
import { registerUser } from "@remada/server/accounts/register";
import { profiles } from "@remada/server/accounts/tables";
import { hashTemporaryPassword } from "@remada/server/auth/passwords";
import type { Actor } from "@remada/server/context";
import type { PooledDatabase } from "@remada/server/database/connection";
import { runTransaction } from "@remada/server/database/transaction";
import { notInArray } from "drizzle-orm";

import { seedReports, seedTides } from "./conditions";
import { seedBookings, seedTimetable } from "./lessons";
import {
  SAMPLE_ADMIN,
  SAMPLE_LOGINS,
  SAMPLE_PASSWORD,
  SAMPLE_STUDENTS,
  SAMPLE_TEACHERS,
  STUDENT_WITHOUT_CREDITS,
} from "./people";

const SCHOOL_AGE_DAYS = 14;

/** Fills a database that has no accounts with a school dated from `now`. */
export function seedSampleSchool(pooledDatabase: PooledDatabase, now: Date): Promise<void> {
  return runTransaction(pooledDatabase, "exclusive", async (db) => {
    if ((await db.$count(profiles)) > 0) return;
    const openedAt = addMilliseconds(now, -SCHOOL_AGE_DAYS * DAY_MS);
    const password = await hashTemporaryPassword(SAMPLE_PASSWORD, now);

    async function registerActor(fields: AccountFields): Promise<Actor> {
      const { id, role, name } = await registerUser(
        { db, actor: null, now: openedAt },
        fields,
        password,
      );
      return { id, role, name, tokenHash: "" };
    }
    const admin = await registerActor(SAMPLE_ADMIN);
    const teachers: Actor[] = [];
    const students: Actor[] = [];
    for (const teacher of SAMPLE_TEACHERS) teachers.push(await registerActor(teacher));
    for (const student of SAMPLE_STUDENTS) students.push(await registerActor(student));
    await registerActor(STUDENT_WITHOUT_CREDITS);
    await db.update(profiles).set({ password_status: "own", password_expires_at: null });
    // The sample logins stay unused, so their first sign-in adopts the device's language.
    await db
      .update(profiles)
      .set({ last_sign_in_at: now.toISOString() })
      .where(notInArray(profiles.email, Object.values(SAMPLE_LOGINS)));

    const current = { db, actor: admin, now };
    const opening = { ...current, now: openedAt };
    await seedTimetable(opening, current, teachers);
    await seedBookings(opening, current, students);
    await seedReports(current, [...teachers.slice(0, 2), ...students]);
    await seedTides(current);
  });
}
