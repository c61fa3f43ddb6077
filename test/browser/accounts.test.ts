import { randomUUID } from "node:crypto";

import { expect, test } from "../support/browser-test";
import {
  fillFields,
  getButton,
  getField,
  getHeading,
  getSheet,
  getText,
  pressButton,
  readClipboard,
  readStorage,
  selectOption,
  submitSignIn,
} from "../support/page-actions";
import { signInUser } from "../support/school-actions";

test("a duplicate login names its owner and keeps the form", async ({ school, openApp }) => {
  const page = await openApp(school.admin, { path: "/users/new" });
  await fillFields(page, { Name: "Ana", "Login email": " OWNER@example.com" });
  await pressButton(page, "Save");
  await expect(getText(page, "This email is already the login of School Owner.")).toBeVisible();
  await expect(getField(page, "Name")).toHaveValue("Ana");
});

test("a server-side field error can be corrected and saved", async ({ school, openApp }) => {
  const page = await openApp(school.admin, { path: "/users/new" });
  await fillFields(page, {
    Name: "Ana",
    "Login email": "ana@example.com",
    "Temporary password": "12345678",
  });
  await pressButton(page, "Save");
  await expect(getText(page, "This password is too common")).toBeVisible();
  await fillFields(page, { "Temporary password": randomUUID() });
  await pressButton(page, "Save");
  await expect(getHeading(page, "Login for Ana")).toBeVisible();
});

test("leaving a form with input asks first", async ({ school, openApp }) => {
  const page = await openApp(school.admin, { path: "/students" });
  await pressButton(page, "Register user");
  await fillFields(page, { Name: "Ana" });
  await pressButton(page, "Back");
  await pressButton(page, "Keep editing");
  await expect(getField(page, "Name")).toHaveValue("Ana");
  await pressButton(page, "Back");
  await pressButton(page, "Discard");
  await expect(getHeading(page, "Students")).toBeVisible();
});

test("the password banner stays until the user sets their own", async ({ school, openApp }) => {
  const student = await school.addStudent();
  const page = await openApp(student);
  await pressButton(page, /Choose your own password/);
  await fillFields(page, { "Current password": randomUUID(), "New password": randomUUID() });
  await pressButton(page, "Save");
  await expect(getText(page, "This is not your current password")).toBeVisible();
  await fillFields(page, { "Current password": student.password });
  await pressButton(page, "Save");
  await expect(getHeading(page, "Schedule")).toBeVisible();
  await expect(getButton(page, /Choose your own password/)).toHaveCount(0);
});

test("a password can be revealed", async ({ openApp }) => {
  const page = await openApp(null);
  await expect(getField(page, "Password")).toHaveAttribute("type", "password");
  await pressButton(page, "Show password");
  await expect(getField(page, "Password")).not.toHaveAttribute("type", "password");
});

test("a throttled sign-in shows the wait", async ({ school, openApp }) => {
  for (let index = 0; index < 5; index += 1)
    await school.anonymous.post("/auth/login", {
      login: school.admin.email,
      password: randomUUID(),
    });
  const page = await openApp(null);
  await submitSignIn(page, school.admin);
  await expect(getText(page, "Too many attempts. Try again in 15 minutes.")).toBeVisible();
});

test("pasted rows are previewed, then imported", async ({ school, openApp }) => {
  const page = await openApp(school.admin, { path: "/students" });
  await getButton(page, "Import students").first().click();
  await fillFields(page, {
    "Spreadsheet rows":
      "Alunos\nNome\tE-mail\tAulas\tValidade\nAna\tana@example.com\t5\t3/4/27\nBia\tbia\t\t\nOwner\towner@example.com",
  });
  await pressButton(page, "Preview");
  await expect(getText(page, /: 1$/)).toHaveText(["New: 1", "Already registered: 1", "Wrong: 1"]);
  await expect(getText(page, /Valid through 3 April 2027/)).toBeVisible();
  await pressButton(page, "Import 1 student");
  await pressButton(page, "Done");
  await expect(getButton(page, /Ana.*5 credits.*Never signed in/)).toBeVisible();
});

test("search ignores accents", async ({ school, openApp }) => {
  for (const name of ["João Sá", "Bia Reis"]) await school.registerUser("student", { name });
  const page = await openApp(school.admin, { path: "/students" });
  await getField(page, "Name, email or phone").pressSequentially("joao", { delay: 300 });
  await expect(getButton(page, /credits/)).toHaveText([/João Sá/]);
});

test("scrolling loads the next page of students", async ({ school, openApp }) => {
  const rows = Array.from(
    { length: 60 },
    (_, index) => `Student ${index + 10},s${index}@example.com`,
  );
  await school.admin.post("/roster-imports", { text: ["name,email", ...rows].join("\n") });
  const page = await openApp(school.admin, { path: "/students" });
  await getText(page, "Student 10").hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3_000);
    await expect(getText(page, "Student 69")).toBeVisible({ timeout: 500 });
  }).toPass();
});

test("an issued password is shared and signs in", async ({ school, openApp }) => {
  const student = await school.addStudent();
  const page = await openApp(school.admin, { path: `/users/${student.id}` });
  await pressButton(page, "Issue password");
  await pressButton(page, "Save");
  await pressButton(page, "Share");
  const password = (await readClipboard(page)).split("Temporary password: ")[1];
  expect((await signInUser(school.url, student.email, password)).id).toBe(student.id);
});

test("an edit appears in the account's history", async ({ school, openApp }) => {
  const student = await school.addStudent({ phone: "21998765432" });
  const page = await openApp(school.admin, { path: `/users/${student.id}` });
  await pressButton(page, "Edit/Deactivate");
  await fillFields(page, { "Login email": "fixed@example.com" });
  await selectOption(page, "Advanced");
  await pressButton(page, "Save");
  await pressButton(page, "Account history");
  await expect(getText(page, "Changed: Email, Level")).toBeVisible();
});

test("deactivating a student shows their bookings first", async ({ school, openApp }) => {
  const [student] = await school.addBookedStudents(await school.addSlot(), 1);
  const page = await openApp(school.admin, { path: `/users/${student.id}` });
  await pressButton(page, "Edit/Deactivate");
  await pressButton(page, "Deactivate account");
  await pressButton(getSheet(page), "Deactivate account");
  await expect(getText(page, "Cancels and refunds 1 booking in 1 lesson")).toBeVisible();
  await pressButton(page, "Confirm change");
  await expect(getText(page, "Inactive")).toBeVisible();
});

test("an inactive user is found by filter and reactivated", async ({ school, openApp }) => {
  const student = await school.addStudent({ name: "Ana" });
  await school.admin.patch(`/users/${student.id}`, { active: false });
  const page = await openApp(school.admin, { path: "/students" });
  await selectOption(page, "Inactive");
  await pressButton(page, /^Ana/);
  await pressButton(page, "Edit/Reactivate");
  await pressButton(page, "Reactivate account");
  await pressButton(getSheet(page), "Reactivate account");
  await expect(getButton(page, "Edit/Deactivate")).toBeVisible();
});

test("changing a teacher's role hands their classes to the chosen teacher", async ({
  school,
  openApp,
}) => {
  const teacher = await school.addUser("teacher");
  const slot = await school.addSlot({ teacher_id: teacher.id });
  const page = await openApp(school.admin, { path: `/users/${teacher.id}/edit` });
  await selectOption(page, "Student");
  await pressButton(page, "Save");
  await selectOption(page, "School Owner");
  await pressButton(page, "Confirm change");
  await expect.poll(async () => (await school.getSlot(slot)).teacher_name).toBe("School Owner");
});

test("a role change by an admin changes the user's tabs", async ({ school, openApp }) => {
  const student = await school.addStudent();
  await school.admin.patch(`/users/${student.id}`, { role: "teacher" });
  const page = await openApp(student);
  await expect(page.getByRole("tab", { name: "Students" })).toBeVisible();
});

test("a 401 shows Sign-in, even from a form with input, and Back reveals nothing", async ({
  school,
  openApp,
}) => {
  const student = await school.addStudent();
  const page = await openApp(student, { path: "/reports" });
  await pressButton(page, "New report");
  await fillFields(page, { Spot: "Leme" });
  await selectOption(page, "1 star");
  await school.admin.patch(`/users/${student.id}`, { active: false });
  await pressButton(page, "Post");
  await expect(getButton(page, "Sign in")).toBeVisible();
  expect(await readStorage(page)).not.toContain(student.id);
  await page.goBack();
  await expect(page.getByRole("tab")).toHaveCount(0);
});

test("a student's link to an admin screen opens Schedule", async ({ school, openApp }) => {
  const page = await openApp(await school.addStudent(), { path: "/users/new" });
  await expect(getHeading(page, "Schedule")).toBeVisible();
});
