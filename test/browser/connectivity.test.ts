import { expect, test, TODAY } from "../support/browser-test";
import {
  fillFields,
  getButton,
  getField,
  getHeading,
  getText,
  openTab,
  pressButton,
  readStorage,
  selectOption,
  signOut,
  submitSignIn,
} from "../support/page-actions";

async function openSchedule(school, openApp) {
  await school.addSlot({ date: TODAY, weekdays: [1, 4], start_time: "15:00" });
  const student = await school.addStudent({ credits: 2 });
  const page = await openApp(student, { deniesPermissions: true });
  await expect(getButton(page, /15:00/)).toBeVisible();
  await expect.poll(() => readStorage(page)).toContain("15:00");
  return { page, student };
}

/** Lets the next request to `pattern` reach the server, then calls `handleResponse` in its place. */
function interceptResponse(page, pattern, handleResponse) {
  return page.route(pattern, async (route) => handleResponse(route, await route.fetch()), {
    times: 1,
  });
}

test("a restart with no network, days later, shows the cached schedule and its age", async ({
  school,
  openApp,
}) => {
  const { page } = await openSchedule(school, openApp);
  await school.stopServer();
  await page.clock.fastForward(3 * 24 * 3_600_000);
  await page.reload();
  await expect(getText(page, "Thursday, 4 March")).toBeVisible();
  await expect(getButton(page, /15:00.*Open/)).toBeVisible();
  await expect(getText(page, "Offline · updated 3 days ago")).toBeVisible();
  await selectOption(page, "Thursday, 1 April");
  await expect(getText(page, "Not loaded on this phone yet")).toBeVisible();
});

test("the app recovers by itself when the server restarts", async ({ school, openApp }) => {
  const { page } = await openSchedule(school, openApp);
  await school.stopServer();
  await openTab(page, "Reports");
  await expect(getText(page, "Not loaded on this phone yet")).toBeVisible();
  await expect(getButton(page, "New report")).toBeDisabled();
  await school.restartServer();
  await expect(getText(page, "No reports yet — be the first")).toBeVisible();
  await expect(getText(page, /^Offline/)).toHaveCount(0);
});

test("a connection that never responds shows the offline banner", async ({ school, openApp }) => {
  const { page } = await openSchedule(school, openApp);
  await page.route(`${school.url}/**`, () => {});
  await openTab(page, "Reports");
  await expect(getText(page, /^Offline/)).toBeVisible({ timeout: 45_000 });
});

test("returning to the app on a later day moves today on and extends the window", async ({
  school,
  openApp,
}) => {
  const { page } = await openSchedule(school, openApp);
  school.setClock("2027-03-04", "08:00");
  await page.clock.setSystemTime(school.getNow());
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  await expect(getText(page, "Thursday, 4 March")).toBeVisible();
  await selectOption(page, "Thursday, 1 April");
  await expect(getButton(page, /15:00.*Open/)).toBeVisible();
});

test("a damaged cache is dropped quietly", async ({ school, openApp }) => {
  const { page, student } = await openSchedule(school, openApp);
  await page.addInitScript(
    (key) => localStorage.setItem(key, localStorage.getItem(key).slice(0, 200)),
    `remada.user.cache.${student.id}`,
  );
  await page.reload();
  await expect(getButton(page, /15:00/)).toBeVisible();
});

test("a booking whose response is lost is retried with the same key and happens once", async ({
  school,
  openApp,
}) => {
  const { page, student } = await openSchedule(school, openApp);
  await pressButton(page, /15:00/);
  // Holding the slot's refetch keeps the screen from learning the result before the retry.
  await page.route("**/slots/*", () => {});
  await interceptResponse(page, "**/bookings", (route) => route.abort());
  await pressButton(page, "Book · 1 credit");
  await pressButton(page, "Try again");
  await expect(getText(page, "Lesson booked")).toBeVisible();
  await expect(getButton(page, "Cancel booking")).toBeVisible();
  expect(await student.getCredits()).toBe(1);
});

test("a slot response that predates a booking does not hide the booking", async ({
  school,
  openApp,
}) => {
  const { page } = await openSchedule(school, openApp);
  let releaseResponse;
  await interceptResponse(page, `${school.url}/slots/*`, (route, response) => {
    releaseResponse = () => route.fulfill({ response });
  });
  await pressButton(page, /15:00/);
  await expect.poll(() => releaseResponse).toBeDefined();
  await pressButton(page, "Book · 1 credit");
  await expect(getText(page, "Lesson booked")).toBeVisible();

  await releaseResponse();
  // The toast lasts long enough for the released response to be processed.
  await expect(getText(page, "Lesson booked")).toHaveCount(0);
  await expect(getButton(page, "Cancel booking")).toBeVisible();
});

test("a grant that times out after 15 seconds is retried and happens once", async ({
  school,
  openApp,
}) => {
  const student = await school.addStudent();
  const page = await openApp(school.admin, { path: `/users/${student.id}/grant` });
  await fillFields(page, { "Number of lessons": "5" });
  await interceptResponse(page, "**/packages", () => {});
  await pressButton(page, "Grant package");
  await expect(getButton(page, "Grant package")).toHaveAttribute("aria-busy", "true");
  await expect(getText(page, "The server took too long to answer.")).toBeVisible({
    timeout: 30_000,
  });
  await pressButton(page, "Try again");
  await expect(getText(page, "5 credits added")).toBeVisible();
  expect(await student.getCredits()).toBe(5);
});

test("after an admin signs out and a student signs in, nothing of the admin's remains", async ({
  school,
  openApp,
}) => {
  await school.registerUser("student", { name: "Classmate" });
  const student = await school.addStudent();
  const page = await openApp(school.admin, { path: "/students" });
  await expect.poll(() => readStorage(page)).toContain("Classmate");
  await signOut(page);
  await submitSignIn(page, student);
  await expect.poll(() => readStorage(page)).toContain(student.email);

  const adminData = new RegExp(`Classmate|School Owner|${school.admin.id}|${school.admin.token}`);
  expect(await readStorage(page)).not.toMatch(adminData);
  expect(await page.content()).not.toMatch(adminData);
  expect((await school.admin.get("/profile")).status).toBe(401);
});

for (const status of [200, 401]) {
  test(`a late ${status} for the previous user does not affect the next user`, async ({
    school,
    openApp,
  }) => {
    const student = await school.addStudent();
    const page = await openApp(school.admin, { path: "/profile" });
    await expect(getField(page, "Name")).toBeVisible();
    let releaseResponse;
    await interceptResponse(page, `${school.url}/profile`, (route, response) => {
      releaseResponse = () => route.fulfill({ response, status });
    });
    await page.getByRole("switch").click();
    await expect.poll(() => releaseResponse).toBeDefined();
    await signOut(page);
    await submitSignIn(page, student);
    await expect(getHeading(page, "Schedule")).toBeVisible();

    await releaseResponse();
    await openTab(page, "Profile");
    await expect(getText(page, student.email)).toBeVisible();
  });
}
