import { z } from "zod";

import { reportIssue } from "./issues";
import { normalizePhone } from "./phone";
import { normalizeNumber, normalizeTime } from "./typed-values";

export const MAX_PHOTO_BYTES = 2 * 1024 * 1024;
export const MAX_PHOTO_EDGE_PX = 1_600;

// PostgreSQL stores neither NUL nor unpaired surrogates.
const UNSTORABLE_CHARACTERS = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f\ud800-\udfff]/u;

const storableText = z
  .string()
  .refine((text) => !UNSTORABLE_CHARACTERS.test(text), reportIssue("invalid_characters"))
  .normalize("NFC");

export function createParagraphField(maxLength: number): z.ZodString {
  return storableText.trim().max(maxLength);
}

export function createLineField(maxLength: number): z.ZodString {
  return storableText
    .overwrite((text) => text.replace(/\s+/g, " ").trim())
    .min(1)
    .max(maxLength);
}

/** Accepts an omitted field, and reads null or blank text as null. */
export function allowBlank<Value>(field: z.ZodType<Value>): z.ZodOptional<z.ZodType<Value | null>> {
  return z
    .preprocess(
      (value) => (typeof value === "string" && value.trim() === "" ? null : value),
      field.nullable(),
    )
    .optional();
}

function acceptTypedNumber(field: z.ZodNumber): z.ZodType<number> {
  return z.preprocess(
    (value) => (typeof value === "string" ? normalizeNumber(value) : value),
    field,
  );
}

export function createIntegerField(minimum: number, maximum: number): z.ZodType<number> {
  return acceptTypedNumber(z.number().min(minimum).max(maximum).int());
}

export function createMetresField(minimum: number, maximum: number): z.ZodType<number> {
  return acceptTypedNumber(
    z
      .number()
      .min(minimum)
      .max(maximum)
      .refine((value) => Number(value.toFixed(2)) === value, reportIssue("too_many_decimals")),
  );
}

export const idField = z.guid().toLowerCase();
export const idParams = z.object({ id: idField });
export const cursorField = z.string().max(1_000).optional();
export const weekdayField = z.number().min(0).max(6).int();
export const nameField = createLineField(120);
export const emailField = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const passwordField = storableText.min(8).max(128);
export const currentPasswordField = storableText.min(1).max(128);

export const dateField = z.iso
  .date({ abort: true })
  .refine((date) => date >= "2000" && date < "2100", reportIssue("invalid_date"));

export const timeField = z
  .string()
  .overwrite(normalizeTime)
  .pipe(z.iso.time({ precision: -1 }));

export const phoneField = createLineField(40)
  .transform(normalizePhone)
  .refine((phone) => phone !== null, reportIssue("invalid_phone"));

export const photoField = z
  .base64()
  .min(1)
  .describe("A JPEG, PNG or WebP image in base64. null removes the current photo.")
  .nullish();
