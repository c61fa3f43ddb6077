import { randomUUID } from "node:crypto";

import { describe, expect } from "vitest";

import { signInUser, summarizeResponse, test, TODAY } from "../../../test/support/server-test";

function attemptSignIn(school, login, password, forwardedFor?) {
  return school.anonymous.post(
    "/auth/login",
    { login, password },
    forwardedFor && { "x-forwarded-for": forwardedFor },
  );
}

async function failSignIn(school, login, attemptCount, forwardedFor?) {
  for (let index = 0; index < attemptCount; index += 1) {
    expect((await attemptSignIn(school, login, randomUUID(), forwardedFor)).status).toBe(401);
  }
}

describe("sign-in", () => {
  test("trims the login and ignores its case", async ({ school }) => {
    const response = await attemptSignIn(school, " OWNER@Example.com ", school.admin.password);
    expect(response.body.profile).toMatchObject({ id: school.admin.id, role: "admin" });
  });

  test("gives an unknown login and a wrong password the same response", async ({ school }) => {
    const unknownLogin = await attemptSignIn(school, "nobody@example.com", randomUUID());
    const wrongPassword = await attemptSignIn(school, school.admin.email, randomUUID());
    expect(summarizeResponse(unknownLogin)).toBe("401 invalid_credentials");
    expect(wrongPassword.body).toEqual(unknownLogin.body);
  });

  test("saves the device language on the first sign-in only", async ({ school }) => {
    const { email: login, password } = await school.registerUser("student");
    await school.anonymous.post("/auth/login", { login, password, language: "en" });
    const second = await school.anonymous.post("/auth/login", { login, password, language: "pt" });
    expect(second.body.profile.language).toBe("en");
  });

  test("stores an Argon2id password hash and no bearer token", async ({ school }) => {
    const [row] = await school.query("select * from profiles join sessions on profile_id = id");
    expect(row.password_hash).toMatch(/^\$argon2id\$/);
    expect(JSON.stringify(row)).not.toContain(school.admin.token);
  });

  test("rejects a temporary password unused for 30 days", async ({ school }) => {
    const user = await school.registerUser("student");
    school.setClock("2027-03-31", "08:00");
    expect(summarizeResponse(await attemptSignIn(school, user.email, user.password))).toBe(
      "403 temporary_password_expired",
    );
  });

  test("accepts a used temporary password after 30 days", async ({ school }) => {
    const user = await school.addStudent();
    school.setClock("2027-04-15", "08:00");
    expect((await attemptSignIn(school, user.email, user.password)).status).toBe(200);
  });
});

describe("sessions", () => {
  test("expire after 90 days unused", async ({ school }) => {
    school.setClock("2027-05-30", "08:00");
    expect(summarizeResponse(await school.admin.get("/profile"))).toBe("401 unauthenticated");
  });

  test("are extended by use", async ({ school }) => {
    school.setClock("2027-05-29", "08:00");
    await school.admin.get("/profile");
    school.setClock("2027-08-01", "08:00");
    expect((await school.admin.get("/profile")).status).toBe(200);
  });

  test("are revoked by sign-out", async ({ school }) => {
    await school.admin.post("/auth/logout");
    expect((await school.admin.get("/profile")).status).toBe(401);
  });
});

describe("password change", () => {
  test("revokes other sessions and keeps the current one", async ({ school }) => {
    const { admin } = school;
    const otherDevice = await signInUser(school.url, admin.email, admin.password);
    await admin.put("/profile/password", {
      current_password: admin.password,
      new_password: randomUUID(),
    });
    expect((await otherDevice.get("/profile")).status).toBe(401);
    expect((await admin.getBody("/profile")).password_status).toBe("own");
  });

  test("rejects a wrong current password with 422", async ({ school }) => {
    const response = await school.admin.put("/profile/password", {
      current_password: randomUUID(),
      new_password: randomUUID(),
    });
    expect(summarizeResponse(response)).toBe("422 invalid_input current_password:wrong_password");
  });

  test.for([
    ["Password123", "common_password"],
    ["a".repeat(7), "too_short"],
    ["a".repeat(129), "too_long"],
  ])("rejects new password case %#", async ([new_password, expectedCode], { school }) => {
    const response = await school.admin.put("/profile/password", {
      current_password: school.admin.password,
      new_password,
    });
    expect(summarizeResponse(response)).toBe(`422 invalid_input new_password:${expectedCode}`);
  });

  test("succeeds again when retried", async ({ school }) => {
    const change = { current_password: school.admin.password, new_password: randomUUID() };
    await school.admin.put("/profile/password", change);
    expect((await school.admin.put("/profile/password", change)).status).toBe(200);
  });

  test("treats composed and decomposed accents as one password", async ({ school }) => {
    const new_password = `maré ${randomUUID()}`;
    await school.admin.put("/profile/password", {
      current_password: school.admin.password,
      new_password,
    });
    expect(
      (await attemptSignIn(school, school.admin.email, new_password.normalize("NFD"))).status,
    ).toBe(200);
  });
});

describe("throttling", () => {
  test("returns 429 and the wait after five failures", async ({ school }) => {
    await failSignIn(school, school.admin.email, 5);
    school.setClock(TODAY, "08:05");
    const response = await attemptSignIn(school, school.admin.email, school.admin.password);
    expect(response.body.error).toMatchObject({
      code: "rate_limited",
      details: { retry_after_seconds: 600 },
    });
    expect(response.headers.get("retry-after")).toBe("600");
  });

  test("ends after 15 minutes, even if attempts continued", async ({ school }) => {
    await failSignIn(school, school.admin.email, 5);
    school.setClock(TODAY, "08:14");
    await attemptSignIn(school, school.admin.email, randomUUID());
    school.setClock(TODAY, "08:15");
    expect((await attemptSignIn(school, school.admin.email, school.admin.password)).status).toBe(
      200,
    );
  });

  test("verifies only five of twenty parallel guesses", async ({ school }) => {
    const responses = await Promise.all(
      Array.from({ length: 20 }, () => attemptSignIn(school, school.admin.email, randomUUID())),
    );
    expect(responses.filter(({ status }) => status === 401)).toHaveLength(5);
  });

  test("does not count successful sign-ins from one address", async ({ school }) => {
    for (let index = 0; index < 105; index += 1) {
      expect((await attemptSignIn(school, school.admin.email, school.admin.password)).status).toBe(
        200,
      );
    }
  });

  test("limits one address to 100 failures across logins", async ({ school }) => {
    for (let index = 0; index < 100; index += 1)
      await failSignIn(school, `user${index}@example.com`, 1);
    expect((await attemptSignIn(school, "next@example.com", randomUUID())).status).toBe(429);
  });

  test("is cleared by a new temporary password", async ({ school }) => {
    const student = await school.addStudent();
    const temporary_password = randomUUID();
    await failSignIn(school, student.email, 5);
    await school.admin.post(`/users/${student.id}/temporary-password`, { temporary_password });
    expect((await attemptSignIn(school, student.email, temporary_password)).status).toBe(200);
  });

  test("ignores X-Forwarded-For without a trusted proxy", async ({ school }) => {
    await failSignIn(school, school.admin.email, 5, "203.0.113.1");
    expect(
      (await attemptSignIn(school, school.admin.email, randomUUID(), "203.0.113.2")).status,
    ).toBe(429);
  });
});

describe("throttling behind a trusted proxy", () => {
  test.override({ environment: { TRUSTED_PROXIES: "127.0.0.1" } });

  test("does not block the same login from another address", async ({ school }) => {
    await failSignIn(school, school.admin.email, 5, "203.0.113.1");
    expect(
      (await attemptSignIn(school, school.admin.email, school.admin.password, "203.0.113.2"))
        .status,
    ).toBe(200);
  });

  test("counts one IPv6 /64 as one address", async ({ school }) => {
    await failSignIn(school, school.admin.email, 5, "2001:db8::1");
    expect(
      (await attemptSignIn(school, school.admin.email, randomUUID(), "2001:db8::2")).status,
    ).toBe(429);
  });
});
