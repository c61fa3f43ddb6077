import { createFieldError } from "@remada/core/errors";
import { MAX_PHOTO_BYTES, MAX_PHOTO_EDGE_PX } from "@remada/core/input/fields";
import { HOUR_MS } from "@remada/core/rio-time";
import sharp from "sharp";

import type { Actor, ServerDependencies } from "../context";
import { runTransaction } from "../database/transaction";
import { consumeAttempt } from "../http/rate-limit";
import type { PhotoChange } from "./storage";

const MAX_UPLOADS_PER_HOUR = 30;

sharp.cache(false);
// Uploads are untrusted, so every decoder except these three is disabled.
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({
  operation: ["VipsForeignLoadJpegBuffer", "VipsForeignLoadPngBuffer", "VipsForeignLoadWebpBuffer"],
});

function rejectImage(): never {
  throw createFieldError("photo", "invalid_image");
}

/** Returns an upright JPEG. sharp writes no metadata unless asked, which removes GPS tags. */
async function normalizePhoto(upload: Buffer): Promise<Buffer> {
  if (upload.length > MAX_PHOTO_BYTES) throw createFieldError("photo", "image_too_large");
  // metadata() reads only the header, so the edge limit below applies before any pixel is decoded.
  const image = sharp(upload, { limitInputPixels: false });
  const { width, height } = await image.metadata().catch(rejectImage);
  if (Math.max(width, height) > MAX_PHOTO_EDGE_PX) {
    throw createFieldError("photo", "image_too_large");
  }
  return image.autoOrient().flatten({ background: "white" }).jpeg().toBuffer().catch(rejectImage);
}

/** Runs before the write's transaction, so no lock is held while the image is decoded. */
export async function preparePhoto(
  { db: pooledDatabase, clock }: ServerDependencies,
  actor: Actor,
  base64: string | null | undefined,
): Promise<PhotoChange> {
  if (typeof base64 !== "string") return base64;
  const limit = {
    subject: `photo:${actor.id}`,
    maxAttempts: MAX_UPLOADS_PER_HOUR,
    windowMs: HOUR_MS,
  };
  await runTransaction(pooledDatabase, "shared", (db) => consumeAttempt(db, limit, clock()));
  return normalizePhoto(Buffer.from(base64, "base64"));
}
