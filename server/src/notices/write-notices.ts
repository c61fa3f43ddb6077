import type { LessonReference, NoticeContent } from "@remada/core/api/notices";

import type { Context } from "../context";
import { defineStatement } from "../database/queries";

/** A null `profile_id`, from a slot with no teacher, has no recipient. */
export type NewNotice = { profile_id: string | null; content: NoticeContent };

const insertNotices = defineStatement<[noticesJson: string, now: string]>(
  "insert_notices",
  `insert into notices (profile_id, content, created_at)
  select notice.profile_id, notice.content, $2
  from jsonb_to_recordset($1) as notice (profile_id uuid, content jsonb)
  where (select active and notify from profiles where id = notice.profile_id)`,
);

/** Writes notices in the caller's transaction, skipping the actor and anyone with `notify` off. */
export async function writeNotices(
  { db, actor, now }: Context,
  notices: NewNotice[],
): Promise<void> {
  const addressed = notices.filter(({ profile_id }) => profile_id && profile_id !== actor.id);
  if (addressed.length === 0) return;
  await insertNotices(db, JSON.stringify(addressed), now.toISOString());
}

/** Picks the fields that identify a lesson, so that no other field of the source is stored. */
export function toLessonReference({ slot_id, date, start_time }: LessonReference): LessonReference {
  return { slot_id, date, start_time };
}
