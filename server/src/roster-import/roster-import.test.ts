import { expect } from "vitest";

import { test } from "../../../test/support/server-test";

const text = "nome;email;aulas\nAna;ana@example.com;5\nBia;bia@example.com;\nCaio;invalid;2";

test("the preview saves nothing", async ({ school }) => {
  const response = await school.admin.post("/roster-imports/preview", { text });
  expect(response.body.rows.map(({ status }) => status)).toEqual(["new", "new", "invalid"]);
  expect(await school.admin.getItems("/users?role=student")).toEqual([]);
});

test("importing twice duplicates neither students nor credits", async ({ school }) => {
  await Promise.all([
    school.admin.post("/roster-imports", { text }),
    school.admin.post("/roster-imports", { text }),
  ]);
  expect(await school.admin.getItems("/users?role=student")).toMatchObject([
    { name: "Ana", credits: 5, password_status: "none" },
    { name: "Bia", credits: 0, password_status: "none" },
  ]);
});

test("an imported student cannot sign in", async ({ school }) => {
  await school.admin.post("/roster-imports", { text });
  const response = await school.anonymous.post("/auth/login", {
    login: "ana@example.com",
    password: "null",
  });
  expect(response.status).toBe(401);
});

test("an admin can book for an imported student", async ({ school }) => {
  await school.admin.post("/roster-imports", { text });
  const [student] = await school.admin.getItems("/users?q=ana");
  const slot = await school.addSlot();
  expect(
    (await school.admin.post("/bookings", { slot_id: slot.id, student_id: student.id })).status,
  ).toBe(201);
});

test("2,000 rows import in one request", async ({ school }) => {
  const rows = Array.from(
    { length: 2_000 },
    (_, index) => `Student ${index},s${index}@example.com,21998765432,iniciante,3,31/12/2027`,
  );
  await school.admin.post("/roster-imports", {
    text: ["name,email,phone,level,lessons,expiry", ...rows].join("\n"),
  });
  expect((await school.admin.getBody("/user-counts")).student).toBe(2_000);
});
