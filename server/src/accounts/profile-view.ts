import type { Profile } from "@remada/core/api/profile";
import { countCredits, type PackageBalance } from "@remada/core/rules/credit-rules";
import { eq, sql } from "drizzle-orm";

import type { Context } from "../context";
import { requireRow } from "../database/queries";
import { selectPhotoUrl } from "../photos/tables";
import { profiles } from "./tables";

export const profileColumns = {
  id: profiles.id,
  // The server is its own identity provider, so the account id is the profile id.
  auth_user_id: profiles.id,
  role: profiles.role,
  name: profiles.name,
  email: profiles.email,
  phone: profiles.phone,
  level: profiles.level,
  photo_url: selectPhotoUrl(profiles.photo_id),
  language: profiles.language,
  notify: profiles.notify,
  active: profiles.active,
  created_at: profiles.created_at,
  last_sign_in_at: profiles.last_sign_in_at,
  password_status: profiles.password_status,
  unused_packages: sql<PackageBalance[] | null>`(
    select json_agg(unused) from (
      select lessons_total, lessons_used, expires_on from packages
      where student_id = profiles.id and lessons_used < lessons_total
    ) unused
  )`,
};

type ProfileRow = Omit<Profile, "credits"> & { unused_packages: PackageBalance[] | null };

export function toProfile({ unused_packages, ...profile }: ProfileRow, now: Date): Profile {
  if (profile.role !== "student") return profile;
  return { ...profile, credits: countCredits(unused_packages ?? [], now) };
}

export async function getProfile(
  { db, now }: Pick<Context, "db" | "now">,
  id: string,
): Promise<Profile> {
  const rows = await db.select(profileColumns).from(profiles).where(eq(profiles.id, id));
  return toProfile(requireRow(rows), now);
}
