import { randomUUID } from "node:crypto";

import { getWeekday } from "@remada/core/rio-time";

import { createHttpClient, requireSuccess } from "./http-client";

export const TODAY = "2027-03-01"; // A Monday.
export const TOMORROW = "2027-03-02";

export type TestUser = Awaited<ReturnType<typeof signInUser>>;

export async function signInUser(baseUrl: string, email: string, password: string) {
  const { access_token: token, profile } = requireSuccess(
    await createHttpClient(baseUrl).post("/auth/login", { login: email, password, language: "en" }),
  );
  const client = createHttpClient(baseUrl, token);
  return {
    ...client,
    id: profile.id as string,
    name: profile.name as string,
    role: profile.role as string,
    email,
    password,
    token: token as string,
    getCredits: async () => (await client.getBody("/profile")).credits,
    getNoticeKinds: async () =>
      (await client.getItems("/notices")).map(({ content }) => content.kind),
    bookSlot: (slot: { id: string }) =>
      client.post("/bookings", { slot_id: slot.id }).then(requireSuccess),
  };
}

/** Builds test data through the public API, as `admin`. */
export function createSchoolActions(baseUrl: string, admin: TestUser) {
  let userCount = 0;

  async function registerUser(role: string, fields: Record<string, unknown> = {}) {
    userCount += 1;
    const password = randomUUID();
    const defaults = { name: `${role} ${userCount}`, email: `${role}${userCount}@example.com` };
    const response = await admin.post("/users", {
      ...defaults,
      role,
      temporary_password: password,
      ...fields,
    });
    return { ...requireSuccess(response), password };
  }

  async function addUser(role: string, fields?: Record<string, unknown>) {
    const { email, password } = await registerUser(role, fields);
    return signInUser(baseUrl, email, password);
  }

  function grantPackage(student: { id: string }, lessons_total: number, expires_on?: string) {
    return admin
      .post("/packages", { student_id: student.id, lessons_total, expires_on })
      .then(requireSuccess);
  }

  async function addStudent({ credits = 0, ...fields }: Record<string, any> = {}) {
    const student = await addUser("student", fields);
    if (credits > 0) await grantPackage(student, credits);
    return student;
  }

  /** Adds a weekly class and returns the slot that it generates on `date`. */
  async function addSlot({ date = TOMORROW, ...fields }: Record<string, any> = {}) {
    const template = {
      weekdays: [getWeekday(date)],
      start_time: "09:00",
      duration_min: 90,
      capacity: 4,
      ...fields,
    };
    const { items } = requireSuccess(
      await admin.sendConfirmed("POST", "/slot-templates", template),
    );
    return (await admin.getItems(`/slots?date=${date}`)).find(
      (slot) => slot.template_id === items[0].id,
    );
  }

  /** Books `studentCount` new students, each with one credit, into `slot`. */
  async function addBookedStudents(slot: { id: string }, studentCount: number) {
    const students = [];
    for (let index = 0; index < studentCount; index += 1) {
      const student = await addStudent({ credits: 1 });
      students.push({ ...student, booking: await student.bookSlot(slot) });
    }
    return students;
  }

  return {
    admin,
    anonymous: createHttpClient(baseUrl),
    registerUser,
    addUser,
    addStudent,
    grantPackage,
    addSlot,
    addBookedStudents,
    listSlotField: async (field: string, range = `date=${TODAY}&to=2027-03-31`) =>
      (await admin.getItems(`/slots?${range}`)).map((slot) => slot[field]),
    getSlot: (slot: { id: string }) => admin.getBody(`/slots/${slot.id}`),
  };
}
