import { expect } from "vitest";

import { summarizeResponse, test, TODAY, TOMORROW } from "../../../test/support/server-test";

test("a day lists in time order, with negative heights and consecutive highs", async ({
  school,
}) => {
  const entries = [
    { time: "00:04", height_m: -0.08, kind: "low" },
    { time: "06:30", height_m: 1.48, kind: "high" },
    { time: "09:02", height_m: 1.1, kind: "high" },
  ];
  for (const entry of entries.toReversed())
    await school.admin.post("/tides", { date: TODAY, ...entry });
  await school.admin.post("/tides", { date: TOMORROW, ...entries[0] });
  expect(await school.admin.getItems(`/tides?date=${TODAY}`)).toMatchObject(entries);
});

test("a second entry at the same minute is rejected", async ({ school }) => {
  await school.admin.post("/tides", { date: TODAY, time: "06:30", height_m: 1.2, kind: "high" });
  const response = await school.admin.post("/tides", {
    date: TODAY,
    time: "6h30",
    height_m: 0.2,
    kind: "low",
  });
  expect(summarizeResponse(response)).toBe("409 duplicate_tide");
});
