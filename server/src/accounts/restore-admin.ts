import { randomBytes } from "node:crypto";

import type { AccountFields } from "@remada/core/api/users";
import {
  formatTemporaryPassword,
  TEMPORARY_PASSWORD_BYTE_COUNT,
} from "@remada/core/rules/temporary-password";
import { eq } from "drizzle-orm";

import { hashTemporaryPassword } from "../auth/passwords";
import type { PooledDatabase } from "../database/connection";
import { runTransaction } from "../database/transaction";
import { describeAccountChange, recordAccountEvents } from "./events";
import { registerUser } from "./register";
import { resetPassword } from "./reset-password";
import { profiles } from "./tables";

/** Creates an admin, or makes a staff account an active admin. Returns its temporary password. */
export async function restoreAdmin(
  pooledDatabase: PooledDatabase,
  { email, name }: Pick<AccountFields, "email" | "name">,
  now: Date,
): Promise<string> {
  const password = formatTemporaryPassword(randomBytes(TEMPORARY_PASSWORD_BYTE_COUNT));
  const passwordColumns = await hashTemporaryPassword(password, now);

  await runTransaction(pooledDatabase, "exclusive", async (db) => {
    const context = { db, actor: null, now };
    const [existing] = await db.select().from(profiles).where(eq(profiles.email, email));
    if (!existing) return registerUser(context, { email, name, role: "admin" }, passwordColumns);
    if (existing.role === "student") {
      throw new Error(
        "--email belongs to a student. Use another address, or change the role in the app.",
      );
    }
    const changes = { name, role: "admin", active: true } as const;
    await db.update(profiles).set(changes).where(eq(profiles.id, existing.id));
    await recordAccountEvents(
      context,
      describeAccountChange(existing, { ...existing, ...changes }),
    );
    return resetPassword(context, existing.id, passwordColumns);
  });
  return password;
}
