import { expect } from "vitest";

import { test } from "../../../test/support/server-test";

async function searchNames(user, parameters) {
  return (await user.getItems(`/users?${new URLSearchParams(parameters)}`)).map(({ name }) => name);
}

test.for([
  ["joao", ["João Sá"]],
  ["SÁ JOÃO", ["João Sá"]],
  ["surfista@", ["João Sá"]],
  ["(21) 99876-5432", ["João Sá"]],
  ["5432", ["João Sá"]],
  ["%", ["100% Bia"]],
  ["_", []],
  ["\\", []],
])("the query %j finds %j", async ([q, expected], { school }) => {
  await school.registerUser("student", {
    name: "João Sá",
    email: "surfista@example.com",
    phone: "21998765432",
  });
  await school.registerUser("student", { name: "100% Bia" });
  expect(await searchNames(school.admin, { q })).toEqual(expected);
});

test("names sort in Portuguese order", async ({ school }) => {
  for (const name of ["Zé", "érica", "Álvaro", "Bia", "Eduardo"])
    await school.registerUser("student", { name });
  expect(await searchNames(school.admin, { role: "student" })).toEqual([
    "Álvaro",
    "Bia",
    "Eduardo",
    "érica",
    "Zé",
  ]);
});

test("pages of 50 cover users with equal names exactly once", async ({ school }) => {
  const rows = Array.from({ length: 70 }, (_, index) => `Ana,ana${index}@example.com`);
  await school.admin.post("/roster-imports", { text: ["name,email", ...rows].join("\n") });
  const first = await school.admin.getBody("/users?role=student");
  const second = await school.admin.getBody(`/users?role=student&cursor=${first.next_cursor}`);
  expect([first.items.length, second.items.length, second.next_cursor]).toEqual([50, 20, null]);
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(70);
});

test.for([
  [{ role: "teacher" }, ["Teacher"]],
  [{ role: "staff" }, ["School Owner", "Teacher"]],
  [{ active: "false" }, ["Inactive"]],
  [{ never_signed_in: "true" }, ["Newcomer"]],
])("the filter %j finds %j", async ([filter, expected], { school }) => {
  await school.addUser("teacher", { name: "Teacher" });
  await school.registerUser("student", { name: "Newcomer" });
  const inactive = await school.addStudent({ name: "Inactive" });
  await school.admin.patch(`/users/${inactive.id}`, { active: false });
  expect(await searchNames(school.admin, filter)).toEqual(expected);
});

test("a teacher finds only students booked into their slots", async ({ school }) => {
  const teacher = await school.addUser("teacher");
  const [ownStudent] = await school.addBookedStudents(
    await school.addSlot({ teacher_id: teacher.id }),
    1,
  );
  await school.addBookedStudents(await school.addSlot(), 1);
  expect(await searchNames(teacher, {})).toEqual([ownStudent.name]);
});
