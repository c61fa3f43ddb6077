import type { Page } from "@remada/core/api/endpoint";
import type { Report } from "@remada/core/api/reports";
import { desc, eq, getTableColumns, lt, type SQL } from "drizzle-orm";

import { profiles } from "../accounts/tables";
import type { Database } from "../database/connection";
import { requireRow } from "../database/queries";
import { decodeCursor, sequenceCursorSchema, toPage } from "../http/pagination";
import { selectPhotoUrl } from "../photos/tables";
import { reports } from "./tables";

const FEED_PAGE_SIZE = 20;

function selectReports(db: Database, filter?: SQL): Promise<(Report & { sequence: number })[]> {
  return db
    .select({
      ...getTableColumns(reports),
      photo_url: selectPhotoUrl(reports.photo_id),
      author_name: profiles.name,
      author_role: profiles.role,
      author_photo_url: selectPhotoUrl(profiles.photo_id),
    })
    .from(reports)
    .innerJoin(profiles, eq(profiles.id, reports.author_id))
    .where(filter)
    .orderBy(desc(reports.sequence))
    .limit(FEED_PAGE_SIZE + 1);
}

export function getReport(db: Database, reportId: string): Promise<Report> {
  return selectReports(db, eq(reports.id, reportId)).then(requireRow);
}

export async function listReports(db: Database, cursor?: string): Promise<Page<Report>> {
  const lastSequence = decodeCursor(sequenceCursorSchema, cursor);
  const rows = await selectReports(
    db,
    lastSequence ? lt(reports.sequence, lastSequence) : undefined,
  );
  return toPage(rows, (report) => report.sequence, FEED_PAGE_SIZE);
}
