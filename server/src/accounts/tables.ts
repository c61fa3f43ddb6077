import { ROLES } from "@remada/core/api/endpoint";
import { LANGUAGES, LEVELS, type Profile } from "@remada/core/api/profile";
import type { AccountEvent } from "@remada/core/api/users";
import { sql } from "drizzle-orm";
import { bigint, boolean, check, index, pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { collateInPortuguese, foldForSearch, instant } from "../database/columns";
import { photos } from "../photos/tables";

export const roleEnum = pgEnum("user_role", ROLES);
export const levelEnum = pgEnum("student_level", LEVELS);
export const languageEnum = pgEnum("user_language", LANGUAGES);

export const profiles = pgTable(
  "profiles",
  {
    id: uuid().primaryKey().defaultRandom(),
    role: roleEnum().notNull(),
    name: text().notNull(),
    email: text().notNull().unique(),
    phone: text(),
    level: levelEnum(),
    photo_id: uuid().references(() => photos.id),
    language: languageEnum().notNull().default("pt"),
    notify: boolean().notNull().default(true),
    active: boolean().notNull().default(true),
    password_hash: text(),
    password_status: text().$type<Profile["password_status"]>().notNull().default("none"),
    // Set while a temporary password has not been used.
    password_expires_at: instant(),
    last_sign_in_at: instant(),
    created_at: instant().notNull(),
    search_text: text().generatedAlwaysAs(
      foldForSearch(sql`name || ' ' || email || ' ' || coalesce(phone, '')`),
    ),
  },
  (table) => [
    check("profiles_email_lower_case", sql`${table.email} = lower(${table.email})`),
    index("profiles_name_order").on(collateInPortuguese(table.name), table.id),
    index("profiles_role_name_order").on(table.role, collateInPortuguese(table.name), table.id),
    index("profiles_active_role")
      .on(table.role)
      .where(sql`${table.active}`),
    index("profiles_search").using("gin", table.search_text.op("gin_trgm_ops")),
    index().on(table.photo_id),
  ],
);

export const accountEvents = pgTable(
  "account_events",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    profile_id: uuid()
      .notNull()
      .references(() => profiles.id),
    actor_id: uuid().references(() => profiles.id),
    kind: text().$type<AccountEvent["kind"]>().notNull(),
    changed_fields: text().array().$type<AccountEvent["changed_fields"]>().notNull().default([]),
    created_at: instant().notNull(),
  },
  (table) => [index().on(table.profile_id, table.id)],
);
