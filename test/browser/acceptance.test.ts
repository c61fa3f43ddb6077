import { expect, test, TODAY, TOMORROW } from "../support/browser-test";
import {
  fillFields,
  getButton,
  getField,
  getHeading,
  getSheet,
  getText,
  openTab,
  pressButton,
  selectOption,
  submitSignIn,
} from "../support/page-actions";

test("check 1: an admin registers a student, who signs in", async ({ school, openApp }) => {
  const page = await openApp(school.admin);
  await openTab(page, "Students");
  await pressButton(page, "Register user");
  await fillFields(page, { Name: "Ana Lima", "Login email": "ana@example.com" });
  const password = await getField(page, "Temporary password").inputValue();
  await pressButton(page, "Save");
  await expect(getText(getSheet(page), password)).toBeVisible();

  const studentPage = await openApp(null);
  await submitSignIn(studentPage, { email: "ana@example.com", password });
  await expect(getHeading(studentPage, "Schedule")).toBeVisible();
  await expect(studentPage.getByRole("tab")).toContainText([
    "Schedule",
    "Lessons",
    "Reports",
    "Tides",
    "Profile",
  ]);
});

test("check 2: booking uses a credit", async ({ school, openApp }) => {
  await school.addBookedStudents(await school.addSlot(), 3);
  const page = await openApp(await school.addStudent({ credits: 2 }));
  await selectOption(page, "Tuesday, 2 March");
  await pressButton(page, /09:00.*3\/4.*Open/);
  await pressButton(page, "Book · 1 credit");
  await expect(getText(page, "1 credit")).toBeVisible();
  await pressButton(page, "Back");
  await expect(getButton(page, /09:00.*4\/4.*Your booking.*Full/)).toBeVisible();
});

test("check 3: Book is disabled without credits", async ({ school, openApp }) => {
  const slot = await school.addSlot();
  const page = await openApp(await school.addStudent(), { path: `/slots/${slot.id}` });
  await expect(getText(page, "No lesson credits")).toBeVisible();
  await expect(getButton(page, "Book · 1 credit")).toBeDisabled();
});

test("check 4: a timely cancellation refunds", async ({ school, openApp }) => {
  const [student] = await school.addBookedStudents(
    await school.addSlot({ date: TODAY, start_time: "13:00" }),
    2,
  );
  const page = await openApp(student);
  await openTab(page, "Lessons");
  await pressButton(page, /13:00.*Booked/);
  await pressButton(page, "Cancel this booking");
  await expect(getText(page, "No lessons yet")).toBeVisible();
  await selectOption(page, "History");
  await expect(getText(page, "Cancelled")).toBeVisible();
  await openTab(page, "Schedule");
  await expect(getButton(page, "1 credit")).toBeVisible();
  await expect(getButton(page, /13:00.*1\/4/)).toBeVisible();
});

test("check 5: a late cancellation is blocked", async ({ school, openApp }) => {
  const [student] = await school.addBookedStudents(await school.addSlot(), 1);
  school.setClock(TOMORROW, "08:00");
  const page = await openApp(student);
  await pressButton(page, /09:00.*Your booking/);
  await expect(getText(page, "Contact the school")).toBeVisible();
  await expect(getButton(page, /\(21\) 2234-5678/)).toBeVisible();
  await expect(getButton(page, /cancel/i)).toHaveCount(0);
});

test("check 6: closing a booked day cancels, refunds and notifies", async ({ school, openApp }) => {
  const students = await school.addBookedStudents(await school.addSlot(), 3);
  const studentPages = await Promise.all(students.map((student) => openApp(student)));
  for (const studentPage of studentPages)
    await expect(getButton(studentPage, "0 credits")).toBeVisible();

  const page = await openApp(school.admin);
  await selectOption(page, "Tuesday, 2 March");
  await pressButton(page, "Close this day");
  await fillFields(page, { Reason: "Storm" });
  await pressButton(page, "Save");
  await expect(getText(page, "Cancels and refunds 3 bookings in 1 lesson")).toBeVisible();
  await pressButton(page, "Confirm change");
  await expect(getButton(page, /^Message for/)).toHaveCount(3);
  await pressButton(page, "Back");
  await expect(getText(page, "No lessons on this day: Storm")).toBeVisible();
  await expect(getButton(page, /09:00.*0\/4.*Closed/)).toBeVisible();

  for (const studentPage of studentPages) {
    await studentPage.clock.fastForward("01:00");
    await expect(getButton(studentPage.getByRole("log"), /Day closed.*Storm/s)).toBeVisible();
    await expect(getButton(studentPage, "1 credit")).toBeVisible();
  }
});

test("check 7: capacity cannot go below the booked count", async ({ school, openApp }) => {
  const slot = await school.addSlot({ capacity: 6 });
  await school.addBookedStudents(slot, 5);
  const page = await openApp(school.admin, { path: `/slots/${slot.id}` });
  await pressButton(page, "Edit capacity");
  await fillFields(page, { Capacity: "4" });
  await pressButton(page, "Save");
  await expect(getText(page, "5 students already booked")).toBeVisible();
  expect((await school.getSlot(slot)).capacity).toBe(6);
});

test("check 8: a teacher sees the roster with no Book or Cancel", async ({ school, openApp }) => {
  const teacher = await school.addUser("teacher");
  const slot = await school.addSlot({ date: TODAY, start_time: "15:00", teacher_id: teacher.id });
  const students = await school.addBookedStudents(slot, 2);
  const page = await openApp(teacher);
  await pressButton(page, /15:00.*Your lesson/);
  for (const student of students) await expect(getText(page, student.name)).toBeVisible();
  await expect(getButton(page, /^(Book|Cancel)/)).toHaveCount(0);
});

test("check 9: a report posts without photo permission", async ({ school, openApp }) => {
  await school.admin.post("/reports", { spot: "Older spot", rating: 2, text: "" });
  const page = await openApp(await school.addStudent(), { deniesPermissions: true });
  await openTab(page, "Reports");
  await pressButton(page, "New report");
  await fillFields(page, { Spot: "Newer spot", "Wave height (m)": "1,5", "How was it?": "Clean" });
  await selectOption(page, "4 stars");
  await pressButton(page, "Camera");
  await expect(getText(page, /continue without a photo/)).toBeVisible();
  await pressButton(page, "Post");

  const staffPages = await Promise.all(
    [school.admin, await school.addUser("teacher")].map((user) =>
      openApp(user, { path: "/reports" }),
    ),
  );
  for (const feedPage of [page, ...staffPages]) {
    await expect(getText(feedPage, "1.5 m")).toBeVisible();
    const [newer, older] = await Promise.all(
      ["Newer spot", "Older spot"].map((spot) => getText(feedPage, spot).boundingBox()),
    );
    expect(newer.y).toBeLessThan(older.y);
  }
});

test("check 10: tides are listed in time order", async ({ school, openApp }) => {
  const page = await openApp(school.admin, { path: "/tides" });
  await pressButton(page, "Edit tides");
  for (const [time, height, kind] of [
    ["1610", "1,48", "High tide"],
    ["0402", "1.2", "High tide"],
    ["2230", "-0,08", "Low tide"],
    ["1005", "0,3", "Low tide"],
  ]) {
    await selectOption(page, kind);
    await fillFields(page, { Time: time, "Height (m)": height });
    await pressButton(page, "Add tide");
    await expect(getField(page, "Time")).toBeEmpty();
  }

  const studentPage = await openApp(await school.addStudent(), { path: "/tides" });
  await expect(getText(studentPage, /^\d\d:\d\d$/)).toHaveText([
    "04:02",
    "10:05",
    "16:10",
    "22:30",
  ]);
  await expect(getText(studentPage, / tide$/)).toHaveText([
    "High tide",
    "Low tide",
    "High tide",
    "Low tide",
  ]);
  await expect(getText(studentPage, /\d m$/)).toHaveText(["1.20 m", "0.30 m", "1.48 m", "-0.08 m"]);
});

test("check 11: offline, cached slots show and Book is disabled", async ({ school, openApp }) => {
  await school.addSlot();
  const page = await openApp(await school.addStudent({ credits: 1 }));
  await expect(getText(page, "No slots on this day")).toBeVisible();
  await page.context().setOffline(true);
  await expect(getText(page, /^Offline/)).toBeVisible();
  await selectOption(page, "Tuesday, 2 March");
  await pressButton(page, /09:00.*Open/);
  await expect(getButton(page, "Book · 1 credit")).toBeDisabled();
});

test("check 12: the language switches at once and survives a restart", async ({
  school,
  openApp,
}) => {
  const student = await school.addStudent();
  await student.put("/profile", { language: "pt" });
  const page = await openApp(student, { locale: "pt-BR" });
  await expect(getText(page, "Segunda, 1 de março")).toBeVisible();
  await openTab(page, "Perfil");
  await selectOption(page, "English");
  await openTab(page, "Schedule");
  await expect(getText(page, "Monday, 1 March")).toBeVisible();
  await page.reload();
  await expect(getHeading(page, "Schedule")).toBeVisible();
});
