import { expect, test, TODAY, TOMORROW } from "../support/browser-test";
import {
  fillFields,
  getButton,
  getHeading,
  getSheet,
  getText,
  pickDate,
  pressButton,
  readClipboard,
  selectOption,
} from "../support/page-actions";

async function openBookedClass(school, openApp) {
  const [student] = await school.addBookedStudents(await school.addSlot(), 1);
  await student.put("/profile", { name: "Ana", language: "pt", phone: "21998765432" });
  const page = await openApp(school.admin, { path: "/timetable?weekday=2" });
  await pressButton(page, /09:00/);
  return page;
}

test("a class is added to several weekdays at once", async ({ school, openApp }) => {
  const page = await openApp(school.admin, { path: "/timetable/new" });
  await page.getByRole("checkbox", { name: "Friday" }).click();
  await fillFields(page, { "Start time": "7h", Capacity: "8" });
  await pressButton(page, "Save");
  await expect
    .poll(() => school.admin.getItems("/slot-templates"))
    .toMatchObject([1, 5].map((weekday) => ({ weekday, start_time: "07:00", capacity: 8 })));
});

for (const width of [390, 1280]) {
  test(`the seven weekdays fit on one line at ${width} points`, async ({ school, openApp }) => {
    const page = await openApp(school.admin, {
      path: "/timetable/new",
      viewport: { width, height: 844 },
    });
    const weekdays = page.getByRole("checkbox");
    await expect(weekdays).toHaveCount(7);
    const topOffsets = await weekdays.evaluateAll((chips) => chips.map((chip) => chip.offsetTop));
    expect(new Set(topOffsets).size).toBe(1);
  });
}

test("copying a day onto an identical class asks first", async ({ school, openApp }) => {
  await school.addSlot({ weekdays: [2, 3] });
  const page = await openApp(school.admin, { path: "/timetable?weekday=2" });
  await pressButton(page, "Copy to other days");
  await page.getByRole("checkbox", { name: "Wednesday" }).click();
  await pressButton(page, "Copy");
  await expect(getText(page, "An identical class already exists: Wednesday, 09:00")).toBeVisible();
  await pressButton(page, "Confirm change");
  await selectOption(page, "Wednesday");
  await expect(getButton(page, /09:00/)).toHaveCount(2);
});

test("a new time shows its effect and keeps booked lessons by default", async ({
  school,
  openApp,
}) => {
  const page = await openBookedClass(school, openApp);
  await fillFields(page, { "Start time": "930" });
  await pressButton(page, "Save");
  await expect(getSheet(page)).toContainText(
    /Tuesday: change 09:00 to 09:30\?.*4 lessons with no bookings move.*1 lesson has 1 booking.*Ana/,
  );
  await pressButton(page, "Confirm change");
  await expect(getButton(page, /09:30/)).toBeVisible();
  expect(await school.listSlotField("start_time")).toEqual([
    "09:00",
    "09:30",
    "09:30",
    "09:30",
    "09:30",
  ]);
});

test("moving booked lessons ends on a phone number and a message in the student's language", async ({
  school,
  openApp,
}) => {
  const page = await openBookedClass(school, openApp);
  await fillFields(page, { "Start time": "930" });
  await pressButton(page, "Save");
  await selectOption(page, "Move them too and tell the students");
  await pressButton(page, "Confirm change");
  await expect(getButton(page, "(21) 99876-5432")).toBeVisible();
  await pressButton(page, "Message for Ana");
  expect(await readClipboard(page)).toBe(
    "Oi, Ana! Sua aula de surfe (Ter, 2 mar., 09:00) agora começa às 09:30 e dura 90 minutos.",
  );
});

test("an edit from a date lists both seasons", async ({ school, openApp }) => {
  const page = await openBookedClass(school, openApp);
  await fillFields(page, { "Start time": "8" });
  await pickDate(page, "Apply the changes from", "2027-06-01");
  await pressButton(page, "Save");
  await expect(getButton(page, /places/)).toHaveText([
    /08:00.*from 1 June 2027/,
    /09:00.*until 31 May 2027/,
  ]);
});

test("pausing keeps the booked lesson", async ({ school, openApp }) => {
  const page = await openBookedClass(school, openApp);
  await page.getByRole("switch").click();
  await pressButton(page, "Save");
  await pressButton(page, "Confirm change");
  await expect(getButton(page, /09:00.*Paused/)).toBeVisible();
  expect(await school.listSlotField("booked_count")).toEqual([1]);
});

test("deleting can cancel the booked lesson", async ({ school, openApp }) => {
  const page = await openBookedClass(school, openApp);
  await pressButton(page, "Delete class");
  await expect(getHeading(page, "Delete class")).toBeVisible();
  await pressButton(page, "Delete class");
  await selectOption(page, "Cancel them and return the credits");
  await pressButton(page, "Confirm change");
  await expect(getHeading(page, "Tell the students")).toBeVisible();
  expect(await school.listSlotField("status")).toEqual(["closed"]);
});

test("a substituted slot is flagged until it is reset", async ({ school, openApp }) => {
  await school.addSlot({ date: TODAY, start_time: "15:00" });
  const page = await openApp(school.admin);
  await pressButton(page, /15:00.*No teacher/);
  await pressButton(page, "Change teacher");
  await selectOption(page, "School Owner");
  await pressButton(page, "Save");
  await expect(getSheet(page)).toHaveCount(0);
  await pressButton(page, "Back");
  await pressButton(page, /15:00.*School Owner.*Differs from the timetable/);
  await pressButton(page, "Reset to the timetable");
  await pressButton(page, "Reset lesson");
  await expect(getText(page, "Teacher to be confirmed")).toBeVisible();
});

test("a one-off lesson is added, then cancelled with a reason", async ({ school, openApp }) => {
  const page = await openApp(school.admin);
  await pressButton(page, "One-off lesson");
  await fillFields(page, { "Start time": "17" });
  await pressButton(page, "Save");
  await pressButton(page, /17:00.*One-off lesson/);
  await pressButton(page, "Cancel lesson");
  await fillFields(page, { Reason: "Flat sea" });
  await pressButton(page, "Cancel lesson");
  await expect(getText(page, "Lesson cancelled: Flat sea")).toBeVisible();
  await expect(getText(page, "Closed")).toBeVisible();
});

test("a range beyond the window is closed, and one of its days reopened", async ({
  school,
  openApp,
}) => {
  const page = await openApp(school.admin, { path: "/timetable" });
  await pressButton(page, "Add closed days");
  await pickDate(page, "Date", "2027-12-24");
  await pickDate(page, "Until", "2027-12-25");
  await fillFields(page, { Reason: "Christmas" });
  await pressButton(page, "Save");
  await pressButton(page, "Reopen 24 December 2027");
  await pressButton(page, "Reopen the day");
  await expect(getText(page, /December 2027$/)).toHaveText(["25 December 2027"]);
});

test("closing today offers to leave started lessons alone", async ({ school, openApp }) => {
  await school.addBookedStudents(await school.addSlot(), 1);
  school.setClock(TOMORROW, "09:30");
  const page = await openApp(school.admin);
  await pressButton(page, "Close this day");
  await fillFields(page, { Reason: "Lightning" });
  await pressButton(page, "Save");
  await expect(page.getByRole("radio", { name: /Leave started lessons alone/ })).toBeChecked();
  await pressButton(page, "Confirm change");
  await expect(getButton(page, /09:00.*1\/4.*Past/)).toBeVisible();
});
