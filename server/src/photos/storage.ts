import { eq } from "drizzle-orm";

import type { Database } from "../database/connection";
import { requireRow } from "../database/queries";
import { photos } from "./tables";

/** A JPEG replaces the current photo, null removes it, and undefined keeps it. */
export type PhotoChange = Buffer | null | undefined;

export async function insertPhoto(db: Database, jpeg: PhotoChange): Promise<string | null> {
  if (!jpeg) return null;
  return requireRow(await db.insert(photos).values({ jpeg }).returning({ id: photos.id })).id;
}

export async function deletePhoto(db: Database, photoId: string | null): Promise<void> {
  if (photoId) await db.delete(photos).where(eq(photos.id, photoId));
}

/** Calls `updateOwner` with the photo id to store, then deletes the photo that it replaced. */
export async function replacePhoto(
  db: Database,
  currentPhotoId: string | null,
  change: PhotoChange,
  updateOwner: (photoId: string | null) => Promise<unknown>,
): Promise<void> {
  if (change === undefined) {
    await updateOwner(currentPhotoId);
    return;
  }
  await updateOwner(await insertPhoto(db, change));
  await deletePhoto(db, currentPhotoId);
}

export async function readPhoto(db: Database, photoId: string): Promise<Buffer> {
  return requireRow(await db.select().from(photos).where(eq(photos.id, photoId))).jpeg;
}
