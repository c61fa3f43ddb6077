import { expect, test as baseTest } from "vitest";

import { type School, startSchool } from "./school";

export { requireSuccess, summarizeResponse } from "./http-client";
export { signInUser, TODAY, TOMORROW } from "./school-actions";

/** Gives each test its own school, and checks all counts and balances when the test ends. */
export const test = baseTest.extend<{ environment: Record<string, string>; school: School }>({
  environment: {},
  school: async ({ environment }, provide) => {
    const school = await startSchool(environment);
    await provide(school);
    const violations = await school.findViolations();
    await school.dispose();
    expect(violations).toEqual([]);
  },
});
