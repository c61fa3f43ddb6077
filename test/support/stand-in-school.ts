import { randomUUID } from "node:crypto";

import { startStandInServer } from "../../dev/stand-in-server/server";
import { createSchoolActions, signInUser } from "./school-actions";
import { createTestClock } from "./test-clock";

export async function startStandInSchool() {
  const clock = createTestClock();
  const admin = {
    name: "School Owner",
    email: "owner@example.com",
    role: "admin",
    temporary_password: randomUUID(),
  } as const;
  const { url, setFaults, stop } = await startStandInServer(admin, clock.getNow);
  const actions = createSchoolActions(
    url,
    await signInUser(url, admin.email, admin.temporary_password),
  );
  return { ...clock, ...actions, url, setFaults, dispose: stop };
}
