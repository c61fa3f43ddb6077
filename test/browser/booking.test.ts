import { expect, test, TODAY, TOMORROW } from "../support/browser-test";
import {
  fillFields,
  getButton,
  getSheet,
  getText,
  pickDate,
  pressButton,
  selectOption,
} from "../support/page-actions";

test("losing the last place shows Slot just filled and refreshes", async ({ school, openApp }) => {
  const slot = await school.addSlot({ capacity: 1 });
  const student = await school.addStudent({ credits: 1 });
  // The grant's notice would refresh the slot before the tap.
  await school.query("delete from notices");
  const page = await openApp(student, { path: `/slots/${slot.id}` });
  await expect(getText(page, "1 free place")).toBeVisible();
  await school.addBookedStudents(slot, 1);
  await pressButton(page, "Book · 1 credit");
  await expect(getText(page, "Slot just filled")).toBeVisible();
  await expect(getText(page, "1/1")).toBeVisible();
});

test("a double tap on the last place books once, with no error", async ({ school, openApp }) => {
  const slot = await school.addSlot({ capacity: 1 });
  const page = await openApp(await school.addStudent({ credits: 3 }), {
    path: `/slots/${slot.id}`,
  });
  await getButton(page, "Book · 1 credit").evaluate((button) => [button.click(), button.click()]);
  await expect(getText(page, "2 credits")).toBeVisible();
  await expect(page.getByRole("alert")).toHaveText([/Lesson booked/]);
});

test("an open slot follows each cut-off as time passes", async ({ school, openApp }) => {
  const slot = await school.addSlot({ date: TODAY, start_time: "10:30" });
  const page = await openApp(await school.addStudent({ credits: 1 }), {
    path: `/slots/${slot.id}`,
  });
  await expect(getText(page, "Cancel by 08:30")).toBeVisible();
  for (const [time, expectedText] of [
    ["09:00", /it can't be cancelled/],
    ["10:00", /Too late to book/],
    ["11:00", "Past"],
  ]) {
    school.setClock(TODAY, time);
    await page.clock.fastForward("01:00:00");
    await expect(getText(page, expectedText)).toBeVisible();
  }
});

test("in Berlin, Schedule shows Rio's date and times while it is still yesterday there", async ({
  school,
  openApp,
}) => {
  await school.addSlot({ date: TODAY, start_time: "23:45" });
  const student = await school.addStudent({ credits: 1 });
  school.setClock(TODAY, "21:00");
  const page = await openApp(student, { timezoneId: "Europe/Berlin" });
  await expect(getText(page, "Monday, 1 March")).toBeVisible();
  await expect(getText(page, /^Times are Rio time \(now 21:0/)).toBeVisible();
  await pressButton(page, /23:45.*Open/);
  await pressButton(page, "Book · 1 credit");
  await expect(getButton(page, "Cancel booking")).toBeVisible();
  await expect(getText(page, "Cancel by 21:45")).toBeVisible();
});

test("in Berlin, a teacher marks a lesson of Rio's previous date", async ({ school, openApp }) => {
  const teacher = await school.addUser("teacher");
  const slot = await school.addSlot({ date: TODAY, start_time: "20:30", teacher_id: teacher.id });
  const [student] = await school.addBookedStudents(slot, 1);
  school.setClock(TODAY, "21:00");
  const page = await openApp(teacher, { timezoneId: "Europe/Berlin", deniesPermissions: true });
  await pressButton(page, /20:30.*Past/);
  await expect(getText(page, student.name)).toBeVisible();
  await pressButton(page, "Mark all as attended");
  await expect(page.getByRole("radio", { name: "Attended" })).toBeChecked();
});

test("in Berlin, an admin books with a package on its last day in Rio", async ({
  school,
  openApp,
}) => {
  const [slot, student] = [await school.addSlot(), await school.addStudent({ name: "Ana" })];
  await school.grantPackage(student, 1, TODAY);
  school.setClock(TODAY, "21:00");
  const page = await openApp(school.admin, {
    timezoneId: "Europe/Berlin",
    path: `/slots/${slot.id}`,
  });
  await pressButton(page, "Book for student");
  await pressButton(page, /Ana.*1 credit/);
  await pressButton(page, "Book · 1 credit");
  await expect(getButton(page, "Cancel the booking of Ana")).toBeVisible();
});

test("a wrong device clock is corrected by the server's", async ({ school, openApp }) => {
  await school.addSlot({ date: TODAY, start_time: "15:00" });
  const page = await openApp(await school.addStudent(), {
    deviceTime: new Date("2031-06-01T00:00:00Z"),
  });
  await expect(getButton(page, /15:00.*Open/)).toBeVisible();
});

test("a student is warned before cancelling into an expired package", async ({
  school,
  openApp,
}) => {
  const [student, slot] = [await school.addStudent(), await school.addSlot({ date: "2027-03-10" })];
  await school.grantPackage(student, 1, TODAY);
  await student.bookSlot(slot);
  school.setClock(TOMORROW, "08:00");
  const page = await openApp(student, { path: `/slots/${slot.id}` });
  await pressButton(page, "Cancel booking");
  await expect(getSheet(page)).toContainText("package has expired");
});

test("an admin books for a student from the picker", async ({ school, openApp }) => {
  const slot = await school.addSlot();
  await school.addStudent({ name: "João Sá", level: "advanced", credits: 3 });
  const page = await openApp(school.admin, { path: `/slots/${slot.id}` });
  await pressButton(page, "Book for student");
  await fillFields(page, { "Name, email or phone": "joao" });
  await pressButton(page, /João Sá.*3 credits/);
  await pressButton(page, "Book · 1 credit");
  await expect(getText(page, "Advanced")).toBeVisible();
  await expect(getButton(page, "Cancel the booking of João Sá")).toBeVisible();
});

test("an admin's late cancellation requires a refund choice", async ({ school, openApp }) => {
  const slot = await school.addSlot({ date: TODAY, start_time: "09:30" });
  const [student] = await school.addBookedStudents(slot, 1);
  const page = await openApp(school.admin, { path: `/slots/${slot.id}` });
  await pressButton(page, `Cancel the booking of ${student.name}`);
  await expect(getButton(page, "Cancel this booking")).toBeDisabled();
  await selectOption(page, "Keep the credit used");
  await pressButton(page, "Cancel this booking");
  await expect(getText(page, "Nobody has booked")).toBeVisible();
  expect(await student.getCredits()).toBe(0);
});

test("a teacher finds an unmarked lesson, marks everyone and corrects one", async ({
  school,
  openApp,
}) => {
  const teacher = await school.addUser("teacher");
  const slot = await school.addSlot({ teacher_id: teacher.id });
  const students = await school.addBookedStudents(slot, 2);
  school.setClock("2027-03-05", "08:00");
  const page = await openApp(teacher, { deniesPermissions: true });
  await pressButton(page, "1 lesson needs attendance");
  await pressButton(page, /2 unmarked/);
  await pressButton(page, "Mark all as attended");
  await expect(page.getByRole("radio", { name: "Attended", checked: true })).toHaveCount(2);
  await selectOption(page.getByRole("radiogroup", { name: students[1].name }), "No-show");
  await expect
    .poll(async () => (await school.getSlot(slot)).roster.map(({ status }) => status))
    .toEqual(["attended", "no_show"]);
});

test("staff go back to an earlier day", async ({ school, openApp }) => {
  await school.addBookedStudents(await school.addSlot(), 1);
  school.setClock("2027-03-20", "08:00");
  const page = await openApp(school.admin);
  await pickDate(page, "Other date", TOMORROW);
  await expect(getButton(page, /09:00.*1 unmarked.*Past/)).toBeVisible();
});

test("a package correction appears in the statement and the balance", async ({
  school,
  openApp,
}) => {
  const student = await school.addStudent({ credits: 5 });
  const page = await openApp(school.admin, { path: `/users/${student.id}` });
  await pressButton(page, "Credits");
  await pressButton(page, /0 of 5 lessons used/);
  await fillFields(page, { "Number of lessons": "4", Note: "Walk-in" });
  await pressButton(page, "Save");
  await expect(getText(page, "Correction · Walk-in")).toBeVisible();
  await expect(getText(page, "Balance: 4")).toBeVisible();
});

test("voiding a package removes its remaining credits", async ({ school, openApp }) => {
  const student = await school.addStudent({ credits: 5 });
  const page = await openApp(school.admin, { path: `/users/${student.id}/credits` });
  await pressButton(page, /0 of 5 lessons used/);
  await page.getByRole("switch").click();
  await fillFields(page, { Note: "Refunded in cash" });
  await pressButton(page, "Save");
  await expect(getText(page, "Balance: 0")).toBeVisible();
});
