import { AxeBuilder } from "@axe-core/playwright";

import { expect, test } from "../support/browser-test";
import { getSheet, pressButton } from "../support/page-actions";
import { createSampleRequests } from "../support/sample-requests";

const LONG_NAME =
  "Maria Eduarda de Albuquerque Vasconcellos Wolfeschlegelsteinhausenbergerdorff Filha";

async function listScreens(school) {
  const { requests, student, teacher } = await createSampleRequests(school);
  for (const user of [student, teacher]) await user.put("/profile", { name: LONG_NAME });
  const getId = (route) => requests[route].id;
  const slot = `/slots/${getId("GET /slots/:id")}`;
  const startedSlot = `/slots/${getId("PUT /slots/:id/attendance")}`;
  const template = `/timetable/${getId("PATCH /slot-templates/:id")}`;
  const user = `/users/${student.id}`;
  return [
    [null, ["/sign-in", "/unknown"]],
    [
      student,
      [
        "/",
        "/lessons",
        "/reports",
        "/reports/new",
        "/tides",
        "/profile",
        "/password",
        "/notices",
        slot,
        startedSlot,
        `${user}/credits`,
      ],
    ],
    [teacher, ["/students", "/unmarked"]],
    [
      school.admin,
      [
        ...[
          "/",
          "/students",
          "/users/new",
          "/users/import",
          "/close-days",
          "/edit-tides",
          "/affected",
          "/slots/new",
        ],
        ...["/timetable", "/timetable/new", "/timetable/copy", template, `${template}/delete`],
        ...[slot, startedSlot, `${slot}/book`, `${slot}/cancel`],
        ...[
          user,
          `${user}/edit`,
          `${user}/grant`,
          `${user}/history`,
          `${user}/packages/${getId("PATCH /packages/:id")}`,
        ],
      ],
    ],
  ];
}

/** Lists text that extends past the screen's edge outside a horizontal scroller. */
function findOverflowingText(page) {
  return page.locator("[dir=auto]:visible").evaluateAll((elements) => {
    const isInScroller = (element) =>
      element !== null &&
      (getComputedStyle(element).overflowX === "auto" || isInScroller(element.parentElement));
    return elements
      .filter(
        (element) => element.getBoundingClientRect().right > innerWidth && !isInScroller(element),
      )
      .map((element) => `overflow: ${element.textContent}`);
  });
}

async function findProblems(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`);
  return [...seriousViolations, ...(await findOverflowingText(page))];
}

for (const [colorScheme, language] of [
  ["light", "pt"],
  ["dark", "en"],
]) {
  test(`no screen has a serious axe violation or overflows 320 points (${colorScheme}, ${language})`, async ({
    school,
    openApp,
  }) => {
    test.setTimeout(600_000);
    for (const [user, paths] of await listScreens(school)) {
      await user?.put("/profile", { language });
      const page = await openApp(user, {
        colorScheme,
        locale: language,
        deniesPermissions: true,
        viewport: { width: 320, height: 640 },
      });
      for (const path of paths) {
        await page.goto(path, { waitUntil: "networkidle" });
        await expect(page.getByRole("button").or(page.getByRole("tab")).first()).toBeVisible();
        expect.soft(await findProblems(page), path).toEqual([]);
      }
    }
  });
}

test("the confirmation sheet has no serious axe violation", async ({ school, openApp }) => {
  const slot = await school.addSlot();
  await school.addBookedStudents(slot, 2);
  const page = await openApp(school.admin, {
    path: `/timetable/${slot.template_id}/delete`,
    reducedMotion: "reduce",
  });
  await pressButton(page, "Delete class");
  await expect(getSheet(page)).toBeVisible();
  expect(await findProblems(page)).toEqual([]);
});
