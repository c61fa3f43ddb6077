import { z } from "zod";

import { createLineField, currentPasswordField } from "../input/fields";
import { type Endpoint, okSchema, ROLES } from "./endpoint";
import { LANGUAGES, ownProfileSchema } from "./profile";

export const credentialsSchema = z.strictObject({
  login: createLineField(254).toLowerCase(),
  password: currentPasswordField,
  language: z.enum(LANGUAGES).optional().describe("Saved to the profile on the first sign-in."),
});

const signInResultSchema = z.object({ access_token: z.string(), profile: ownProfileSchema });

export type Credentials = z.infer<typeof credentialsSchema>;
export type SignInResult = z.infer<typeof signInResultSchema>;

export const authEndpoints = {
  signIn: {
    method: "POST",
    path: "/auth/login",
    summary: "Sign in",
    access: "public",
    body: credentialsSchema,
    response: signInResultSchema,
  },
  signOut: {
    method: "POST",
    path: "/auth/logout",
    summary: "Revoke the bearer token and its push token",
    access: ROLES,
    response: okSchema,
  },
} satisfies Record<string, Endpoint>;
