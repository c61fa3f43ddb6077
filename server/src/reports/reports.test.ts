import { expect } from "vitest";

import { requireSuccess, summarizeResponse, test } from "../../../test/support/server-test";

const report = { spot: "Arpoador", rating: 4, text: "Clean lines" };

test("the wave height accepts a decimal comma", async ({ school }) => {
  expect((await school.admin.post("/reports", { ...report, wave_m: "1,5" })).body.wave_m).toBe(1.5);
});

test("a post between pages causes no repeat or gap", async ({ school }) => {
  const spots = Array.from({ length: 25 }, (_, index) => `Spot ${index}`);
  for (const spot of spots) await school.admin.post("/reports", { ...report, spot });
  const first = await school.admin.getBody("/reports");
  await school.admin.post("/reports", report);
  const second = await school.admin.getItems(`/reports?cursor=${first.next_cursor}`);
  expect(first.items).toHaveLength(20);
  expect([...first.items, ...second].map(({ spot }) => spot)).toEqual(spots.toReversed());
});

test("an edit keeps other fields and sets edited_at", async ({ school }) => {
  const { id } = requireSuccess(await school.admin.post("/reports", { ...report, wind: "calm" }));
  const response = await school.admin.patch(`/reports/${id}`, { rating: 5 });
  expect(response.body).toMatchObject({
    ...report,
    wind: "calm",
    rating: 5,
    edited_at: "2027-03-01T11:00:00.000Z",
  });
});

test("the 61st report in an hour is rate limited", async ({ school }) => {
  for (let index = 0; index < 60; index += 1)
    requireSuccess(await school.admin.post("/reports", report));
  expect(summarizeResponse(await school.admin.post("/reports", report))).toBe("429 rate_limited");
});
