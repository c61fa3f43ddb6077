import { addDays, listDates } from "@remada/core/rio-time";
import { expect } from "vitest";

import { signInUser, test, TODAY, TOMORROW } from "../../../test/support/server-test";
import { createServer } from "../create-server";

const dailyClass = {
  weekdays: [0, 1, 2, 3, 4, 5, 6],
  start_time: "07:00",
  duration_min: 60,
  capacity: 6,
};

async function listSlotDates(admin, firstDate) {
  return (await admin.getItems(`/slots?date=${firstDate}&to=${addDays(firstDate, 60)}`)).map(
    ({ date }) => date,
  );
}

test("a new template fills the window, except for a start that has passed", async ({ school }) => {
  await school.admin.post("/slot-templates", dailyClass);
  expect(await listSlotDates(school.admin, TODAY)).toEqual(listDates(TOMORROW, "2027-03-31"));
});

test("the window gains a day at Rio's midnight", async ({ school }) => {
  await school.admin.post("/slot-templates", dailyClass);
  school.setClock(TOMORROW, "00:00", -1);
  expect((await listSlotDates(school.admin, TODAY)).at(-1)).toBe("2027-03-31");
  school.setClock(TOMORROW, "00:00");
  expect((await listSlotDates(school.admin, TODAY)).at(-1)).toBe("2027-04-01");
});

test("the window refills after weeks of downtime, with no past slots", async ({ school }) => {
  await school.admin.post("/slot-templates", dailyClass);
  await school.stopServer();
  school.setClock("2027-04-20", "05:00");
  await school.restartServer();
  expect(await listSlotDates(school.admin, "2027-04-01")).toEqual(
    listDates("2027-04-20", "2027-05-20"),
  );
});

test("two servers generating concurrently create no duplicates", async ({ school }) => {
  await school.admin.post("/slot-templates", dailyClass);
  const secondServer = await createServer(school.getApp().dependencies.settings, school.getNow);
  school.setClock("2027-03-20", "05:00");
  await Promise.all([secondServer.inject("/health"), school.anonymous.get("/health")]);
  await secondServer.close();
  expect(await listSlotDates(school.admin, "2027-03-20")).toEqual(
    listDates("2027-03-20", "2027-04-19"),
  );
});

test.for([
  ["a year's end", "2027-12-20", "2028-01-19"],
  ["29 February", "2028-02-10", "2028-03-11"],
  ["the end of daylight saving time", "2018-02-17", "2018-03-19"],
  ["the start of daylight saving time", "2018-11-03", "2018-12-03"],
])("there is one 07:00 slot per date across %s", async ([, firstDate, lastDate], { school }) => {
  school.setClock(firstDate, "05:00");
  const admin = await signInUser(school.url, school.admin.email, school.admin.password);
  await admin.post("/slot-templates", dailyClass);
  const slots = await admin.getItems(`/slots?date=${firstDate}&to=${addDays(lastDate, 5)}`);
  expect(slots).toHaveLength(31);
  expect(slots).toMatchObject(
    listDates(firstDate, lastDate).map((date) => ({ date, start_time: "07:00" })),
  );
});

test("a season generates slots only between its dates", async ({ school }) => {
  await school.admin.post("/slot-templates", {
    ...dailyClass,
    first_date: "2027-03-10",
    last_date: "2027-03-12",
  });
  expect(await listSlotDates(school.admin, TODAY)).toEqual([
    "2027-03-10",
    "2027-03-11",
    "2027-03-12",
  ]);
});
