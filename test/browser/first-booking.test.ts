import { execSync } from "node:child_process";

import { expect, getBrowserEnvironment, test } from "../support/browser-test";
import {
  fillFields,
  getButton,
  getField,
  getSheet,
  getText,
  pressButton,
  selectOption,
  signOut,
  submitSignIn,
} from "../support/page-actions";
import { startEmptySchool } from "../support/school";

test.use({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads fixture dependencies from this pattern.
  school: async ({}, provide) => {
    const school = await startEmptySchool(getBrowserEnvironment());
    await provide(school);
    await school.dispose();
  },
});

test("an empty school goes from npm run admin to a booking and its cancellation", async ({
  school,
  openApp,
}) => {
  const output = execSync('npm run admin -- --email owner@example.com --name "School Owner"', {
    env: { ...process.env, DATABASE_URL: school.databaseUrl },
    encoding: "utf8",
  });
  // The command dates the password by the real clock.
  school.setClock(new Date().toISOString().slice(0, 10), "08:00");
  const page = await openApp(null);
  await submitSignIn(page, {
    email: "owner@example.com",
    password: output.trim().split("\n").at(-1),
  });

  await pressButton(page, /Enter the weekly classes/);
  await pressButton(page, "Add class");
  await fillFields(page, { "Start time": "1530" });
  await selectOption(page, "School Owner");
  await pressButton(page, "Save");
  await expect(getButton(page, /15:30.*6 places/)).toBeVisible();
  await pressButton(page, "Back");

  await pressButton(page, /Add your students/);
  await pressButton(page, "Register user");
  await fillFields(page, { Name: "Ana Lima", "Login email": "ana@example.com" });
  const password = await getField(page, "Temporary password").inputValue();
  await pressButton(page, "Save");
  await pressButton(getSheet(page), "Grant package");
  await fillFields(page, { "Number of lessons": "5" });
  await pressButton(page, "Grant package");
  await expect(getButton(page, /Ana Lima.*5 credits/)).toBeVisible();
  await signOut(page);

  await submitSignIn(page, { email: "ana@example.com", password });
  await pressButton(page, /15:30.*Open/);
  await pressButton(page, "Book · 1 credit");
  await expect(getText(page, "4 credits")).toBeVisible();
  await pressButton(page, "Cancel booking");
  await pressButton(page, "Cancel this booking");
  await expect(getText(page, "5 credits")).toBeVisible();
  await expect(getText(page, "0/6")).toBeVisible();
});
