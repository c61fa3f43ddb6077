import { z } from "zod";

import {
  allowBlank,
  currentPasswordField,
  nameField,
  passwordField,
  phoneField,
  photoField,
} from "../input/fields";
import { reportIssue } from "../input/issues";
import { type Endpoint, okSchema, PHOTO_BODY_LIMIT_BYTES, ROLES } from "./endpoint";

export const LEVELS = ["beginner", "intermediate", "advanced"] as const;
export const LANGUAGES = ["pt", "en"] as const;

export const profileSchema = z
  .object({
    id: z.string(),
    auth_user_id: z.string(),
    role: z.enum(ROLES),
    name: z.string(),
    email: z.string(),
    phone: z.string().nullable(),
    level: z.enum(LEVELS).nullable(),
    photo_url: z.string().nullable(),
    language: z.enum(LANGUAGES),
    notify: z.boolean(),
    active: z.boolean(),
    created_at: z.string(),
    last_sign_in_at: z.string().nullable(),
    password_status: z.enum(["none", "temporary", "own"]),
    credits: z.number().optional().describe("Remaining lesson credits. Students only."),
  })
  .meta({ id: "Profile" });

export const ownProfileSchema = profileSchema
  .extend({ school_phone: z.string().nullable() })
  .meta({ id: "OwnProfile" });

export const profileChangesSchema = z.strictObject({
  name: nameField.optional(),
  phone: allowBlank(phoneField),
  language: z.enum(LANGUAGES).optional(),
  notify: z.boolean().optional(),
  photo: photoField,
});

export const passwordChangeSchema = z
  .strictObject({ current_password: currentPasswordField, new_password: passwordField })
  .refine(
    (body) => body.new_password !== body.current_password,
    reportIssue("same_password", { field: "new_password" }),
  );

export type Level = (typeof LEVELS)[number];
export type Language = (typeof LANGUAGES)[number];
export type Profile = z.infer<typeof profileSchema>;
export type OwnProfile = z.infer<typeof ownProfileSchema>;
export type ProfileChanges = z.infer<typeof profileChangesSchema>;
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const profileEndpoints = {
  get: {
    method: "GET",
    path: "/profile",
    summary: "Get the caller's profile",
    access: ROLES,
    response: ownProfileSchema,
  },
  update: {
    method: "PUT",
    path: "/profile",
    summary: "Change the caller's profile",
    access: ROLES,
    body: profileChangesSchema,
    bodyLimitBytes: PHOTO_BODY_LIMIT_BYTES,
    response: ownProfileSchema,
  },
  changePassword: {
    method: "PUT",
    path: "/profile/password",
    summary: "Change the caller's password and revoke their other sessions",
    access: ROLES,
    body: passwordChangeSchema,
    response: okSchema,
  },
} satisfies Record<string, Endpoint>;
