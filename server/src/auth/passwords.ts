import { randomUUID } from "node:crypto";

import { hash, verify } from "@node-rs/argon2";
import { createFieldError } from "@remada/core/errors";
import { addMilliseconds, DAY_MS } from "@remada/core/rio-time";
import { dictionary } from "@zxcvbn-ts/language-common";

const TEMPORARY_PASSWORD_DAYS = 30;
const COMMON_PASSWORDS = new Set(dictionary["passwords-common"]);

// Verified when there is no stored hash, so an unknown login takes as long as a wrong password.
const dummyHash = hash(randomUUID());

export type TemporaryPasswordColumns = {
  password_hash: string;
  password_status: "temporary";
  password_expires_at: string;
};

/** Hashes with Argon2id, the library's default. Rejects a common password under `field`. */
export async function hashNewPassword(password: string, field: string): Promise<string> {
  if (COMMON_PASSWORDS.has(password.toLowerCase())) {
    throw createFieldError(field, "common_password");
  }
  return hash(password);
}

export async function hashTemporaryPassword(
  password: string,
  now: Date,
): Promise<TemporaryPasswordColumns> {
  return {
    password_hash: await hashNewPassword(password, "temporary_password"),
    password_status: "temporary",
    password_expires_at: addMilliseconds(now, TEMPORARY_PASSWORD_DAYS * DAY_MS).toISOString(),
  };
}

export async function verifyPassword(
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  return verify(passwordHash ?? (await dummyHash), password);
}
