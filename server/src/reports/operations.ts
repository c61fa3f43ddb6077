import type { Report, ReportFields } from "@remada/core/api/reports";
import { DomainError } from "@remada/core/errors";
import { HOUR_MS } from "@remada/core/rio-time";
import { canDeleteReport, canEditReport } from "@remada/core/rules/report-rules";
import { eq } from "drizzle-orm";

import { profiles } from "../accounts/tables";
import type { Context } from "../context";
import type { Database } from "../database/connection";
import { requireRow } from "../database/queries";
import { consumeAttempt } from "../http/rate-limit";
import { writeNotices } from "../notices/write-notices";
import { deletePhoto, insertPhoto, type PhotoChange, replacePhoto } from "../photos/storage";
import { getReport } from "./feed";
import { reports } from "./tables";

const MAX_REPORTS_PER_HOUR = 60;

type ReportText = Omit<ReportFields, "photo">;

function lockReport(db: Database, reportId: string): Promise<typeof reports.$inferSelect> {
  return db.select().from(reports).where(eq(reports.id, reportId)).for("update").then(requireRow);
}

export async function createReport(
  context: Context,
  fields: ReportText,
  photo: PhotoChange,
): Promise<Report> {
  const { db, actor, now } = context;
  const limit = {
    subject: `report:${actor.id}`,
    maxAttempts: MAX_REPORTS_PER_HOUR,
    windowMs: HOUR_MS,
  };
  await consumeAttempt(db, limit, now);

  const photoId = await insertPhoto(db, photo);
  const { id } = await db
    .insert(reports)
    .values({ ...fields, author_id: actor.id, photo_id: photoId, created_at: now.toISOString() })
    .returning({ id: reports.id })
    .then(requireRow);

  const admins = await db
    .select({ id: profiles.id })
    .from(profiles)
    .where(eq(profiles.role, "admin"));
  const content = { kind: "report_posted", author_name: actor.name, spot: fields.spot } as const;
  await writeNotices(
    context,
    admins.map((admin) => ({ profile_id: admin.id, content })),
  );
  return getReport(db, id);
}

export async function updateReport(
  { db, actor, now }: Context,
  reportId: string,
  changes: Partial<ReportText>,
  photo: PhotoChange,
): Promise<Report> {
  const report = await lockReport(db, reportId);
  if (!canEditReport(actor, report)) throw new DomainError("forbidden");
  await replacePhoto(db, report.photo_id, photo, (photo_id) =>
    db
      .update(reports)
      .set({ ...changes, photo_id, edited_at: now.toISOString() })
      .where(eq(reports.id, reportId)),
  );
  return getReport(db, reportId);
}

export async function deleteReport({ db, actor }: Context, reportId: string): Promise<void> {
  const report = await lockReport(db, reportId);
  if (!canDeleteReport(actor, report)) throw new DomainError("forbidden");
  await db.delete(reports).where(eq(reports.id, reportId));
  await deletePhoto(db, report.photo_id);
}
