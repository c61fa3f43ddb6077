import type { OwnProfile, ProfileChanges } from "@remada/core/api/profile";
import { eq } from "drizzle-orm";

import type { Context } from "../context";
import { requireRow } from "../database/queries";
import { type PhotoChange, replacePhoto } from "../photos/storage";
import type { Settings } from "../settings";
import { getProfile } from "./profile-view";
import { profiles } from "./tables";

export async function getOwnProfile(
  context: Pick<Context, "db" | "now">,
  profileId: string,
  settings: Settings,
): Promise<OwnProfile> {
  return { ...(await getProfile(context, profileId)), school_phone: settings.SCHOOL_PHONE ?? null };
}

export async function updateOwnProfile(
  { db, actor }: Context,
  changes: Omit<ProfileChanges, "photo">,
  photo: PhotoChange,
): Promise<void> {
  const isActor = eq(profiles.id, actor.id);
  const current = requireRow(await db.select().from(profiles).where(isActor).for("no key update"));
  await replacePhoto(db, current.photo_id, photo, (photo_id) =>
    db
      .update(profiles)
      .set({ ...changes, photo_id })
      .where(isActor),
  );
}
