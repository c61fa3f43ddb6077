import { OK } from "@remada/core/api/endpoint";
import { endpoints } from "@remada/core/api/endpoints";
import type { OwnProfile } from "@remada/core/api/profile";
import type { Registration } from "@remada/core/api/users";
import { DomainError } from "@remada/core/errors";
import { countCredits } from "@remada/core/rules/credit-rules";

import {
  type Account,
  type Context,
  defineRoute,
  getById,
  insertItem,
  type SchoolState,
} from "./state";

export function addAccount(state: SchoolState, registration: Registration, now: Date): Account {
  return insertItem(state.accounts, {
    phone: null,
    level: null,
    ...registration,
    password: registration.temporary_password,
    password_status: "temporary",
    auth_user_id: registration.email,
    photo_url: null,
    language: "pt",
    notify: true,
    active: true,
    created_at: now.toISOString(),
    last_sign_in_at: null,
  });
}

function toProfile({ state, now }: Context, account: Account): OwnProfile {
  const packages = state.packages.filter(({ student_id }) => student_id === account.id);
  return {
    ...account,
    school_phone: null,
    credits: account.role === "student" ? countCredits(packages, now) : undefined,
  };
}

export const accountRoutes = [
  defineRoute(endpoints.auth.signIn, (context, { body }) => {
    const account = context.state.accounts.find(({ email }) => email === body.login);
    if (account?.password !== body.password) throw new DomainError("invalid_credentials");
    if (!account.active) throw new DomainError("account_deactivated");
    if (!account.last_sign_in_at && body.language) account.language = body.language;
    account.last_sign_in_at = context.now.toISOString();
    const token = crypto.randomUUID();
    context.state.accountsByToken.set(token, account);
    return { access_token: token, profile: toProfile(context, account) };
  }),

  defineRoute(endpoints.auth.signOut, ({ state, token }) => {
    state.accountsByToken.delete(token);
    return OK;
  }),

  defineRoute(endpoints.profile.get, (context) => toProfile(context, context.actor)),

  defineRoute(endpoints.profile.update, (context, { body }) =>
    toProfile(context, Object.assign(context.actor, body)),
  ),

  defineRoute(endpoints.users.register, (context, { body }) =>
    toProfile(context, addAccount(context.state, body, context.now)),
  ),

  defineRoute(endpoints.users.update, (context, { params, body }) =>
    toProfile(context, Object.assign(getById(context.state.accounts, params.id), body)),
  ),
];
