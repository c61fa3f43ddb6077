import { z } from "zod";

import {
  allowBlank,
  createLineField,
  cursorField,
  emailField,
  idField,
  idParams,
  nameField,
  passwordField,
  phoneField,
} from "../input/fields";
import { confirmField } from "./confirmation";
import { ADMIN_ONLY, createPageSchema, type Endpoint, ROLES, STAFF_ROLES } from "./endpoint";
import { LEVELS, profileSchema } from "./profile";

export const MAX_SEARCH_LENGTH = 120;

export const accountFieldsSchema = z.strictObject({
  name: nameField,
  email: emailField,
  phone: allowBlank(phoneField),
  role: z.enum(ROLES),
  level: allowBlank(z.enum(LEVELS)),
});

export const registrationSchema = accountFieldsSchema.extend({ temporary_password: passwordField });
export const passwordResetSchema = z.strictObject({ temporary_password: passwordField });

const userChangesSchema = accountFieldsSchema.partial().extend({
  active: z.boolean().optional(),
  confirm: confirmField,
  replacement_teacher_id: idField.nullish(),
});

const userFilterSchema = z.object({
  q: allowBlank(createLineField(MAX_SEARCH_LENGTH)),
  role: z.enum([...ROLES, "staff"]).optional(),
  active: z.stringbool().optional(),
  never_signed_in: z.stringbool().optional(),
  cursor: cursorField,
});

const userPageSchema = createPageSchema(profileSchema);

const accountEventSchema = z.object({
  id: z.number(),
  kind: z.enum([
    "registered",
    "imported",
    "changed",
    "password_reset",
    "password_changed",
    "deactivated",
    "reactivated",
  ]),
  actor_name: z.string().nullable().describe("null for the admin command."),
  changed_fields: z.array(accountFieldsSchema.keyof()),
  created_at: z.string(),
});

const activeCountsSchema = z.record(z.enum(ROLES), z.number());

export type AccountFields = z.infer<typeof accountFieldsSchema>;
export type Registration = z.infer<typeof registrationSchema>;
export type UserChanges = z.infer<typeof userChangesSchema>;
export type UserFilter = z.infer<typeof userFilterSchema>;
export type AccountEvent = z.infer<typeof accountEventSchema>;
export type ActiveCounts = z.infer<typeof activeCountsSchema>;

export const userEndpoints = {
  list: {
    method: "GET",
    path: "/users",
    summary: "Search users, 50 a page. Teachers get only their own students",
    access: STAFF_ROLES,
    query: userFilterSchema,
    response: userPageSchema,
  },
  countActive: {
    method: "GET",
    path: "/user-counts",
    summary: "Count active users by role",
    access: ADMIN_ONLY,
    response: activeCountsSchema,
  },
  get: {
    method: "GET",
    path: "/users/:id",
    summary: "Get one user. Teachers get only their own students",
    access: STAFF_ROLES,
    params: idParams,
    response: profileSchema,
  },
  register: {
    method: "POST",
    path: "/users",
    summary: "Register a user with a temporary password",
    access: ADMIN_ONLY,
    body: registrationSchema,
    successStatus: 201,
    response: profileSchema,
  },
  update: {
    method: "PATCH",
    path: "/users/:id",
    summary: "Edit, deactivate or reactivate a user",
    access: ADMIN_ONLY,
    params: idParams,
    body: userChangesSchema,
    response: profileSchema,
  },
  resetPassword: {
    method: "POST",
    path: "/users/:id/temporary-password",
    summary: "Issue a temporary password and revoke the user's sessions",
    access: ADMIN_ONLY,
    params: idParams,
    body: passwordResetSchema,
    response: profileSchema,
  },
  listEvents: {
    method: "GET",
    path: "/users/:id/events",
    summary: "List an account's history, newest first",
    access: ADMIN_ONLY,
    params: idParams,
    query: z.object({ cursor: cursorField }),
    response: createPageSchema(accountEventSchema),
  },
} satisfies Record<string, Endpoint>;
