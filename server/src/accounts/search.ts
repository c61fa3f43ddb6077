import { type Page, STAFF_ROLES } from "@remada/core/api/endpoint";
import type { Profile } from "@remada/core/api/profile";
import type { ActiveCounts, UserFilter } from "@remada/core/api/users";
import { idField, nameField } from "@remada/core/input/fields";
import { and, count, eq, inArray, isNull, like, type SQL, sql } from "drizzle-orm";
import { z } from "zod";

import type { Context } from "../context";
import { collateInPortuguese, foldForSearch } from "../database/columns";
import type { Database } from "../database/connection";
import { decodeCursor, PAGE_SIZE, toPage } from "../http/pagination";
import { profileColumns, toProfile } from "./profile-view";
import { profiles } from "./tables";
import { filterVisibleProfiles } from "./visibility";

const PHONE_QUERY = /^\+?[\d\s().-]{8,}$/;
const cursorSchema = z.tuple([nameField, idField]);
const nameOrder = collateInPortuguese(profiles.name);

function splitSearchTerms(query: string): string[] {
  // Phones are stored in E.164 form, with no punctuation or trunk prefix.
  const digits = query.replace(/\D/g, "").replace(/^0+/, "");
  return digits !== "" && PHONE_QUERY.test(query) ? [digits] : query.split(" ");
}

function matchTerm(term: string): SQL {
  const pattern = `%${term.replace(/[\\%_]/g, "\\$&")}%`;
  return like(profiles.search_text, foldForSearch(sql`${pattern}`));
}

export async function searchUsers(
  { db, actor, now }: Context,
  filter: UserFilter,
): Promise<Page<Profile>> {
  const cursor = decodeCursor(cursorSchema, filter.cursor);
  const rows = await db
    .select(profileColumns)
    .from(profiles)
    .where(
      and(
        filterVisibleProfiles(actor),
        ...(filter.q ? splitSearchTerms(filter.q).map(matchTerm) : []),
        filter.role &&
          inArray(profiles.role, filter.role === "staff" ? STAFF_ROLES : [filter.role]),
        filter.active === undefined ? undefined : eq(profiles.active, filter.active),
        filter.never_signed_in === undefined
          ? undefined
          : sql`(${isNull(profiles.last_sign_in_at)}) = ${filter.never_signed_in}`,
        cursor && sql`(${nameOrder}, ${profiles.id}) > (${cursor[0]}, ${cursor[1]})`,
      ),
    )
    .orderBy(nameOrder, profiles.id)
    .limit(PAGE_SIZE + 1);
  return toPage(
    rows.map((row) => toProfile(row, now)),
    (profile) => [profile.name, profile.id],
  );
}

export async function countActiveUsers(db: Database): Promise<ActiveCounts> {
  const rows = await db
    .select({ role: profiles.role, userCount: count() })
    .from(profiles)
    .where(eq(profiles.active, true))
    .groupBy(profiles.role);
  const counts = { student: 0, teacher: 0, admin: 0 };
  for (const { role, userCount } of rows) counts[role] = userCount;
  return counts;
}
