import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";

import { connectDatabase } from "@remada/server/database/connection";
import { expect, onTestFinished } from "vitest";

import { test } from "../support/cluster-test";
import { createHttpClient, requireSuccess, summarizeResponse } from "../support/http-client";
import { createBase64Photo } from "../support/images";
import { startServerProcess } from "../support/server-process";
import { createThrowawayDatabase } from "../support/throwaway-database";

/** Sends 200 bookings at once and calls `injectFault` after the tenth success. */
async function runBookingBurst(cluster, injectFault) {
  const students = await Promise.all(
    Array.from({ length: 20 }, () => cluster.addStudent({ credits: 10 })),
  );
  const slots = [];
  for (let hour = 10; hour < 20; hour += 1) {
    slots.push(
      await cluster.addSlot({ date: cluster.lessonDate, start_time: `${hour}:00`, capacity: 30 }),
    );
  }
  const acknowledgedIds = [];
  async function bookSlot(student, slot) {
    const response = await student.post("/bookings", { slot_id: slot.id }).catch(() => null);
    if (response?.status === 201 && acknowledgedIds.push(response.body.id) === 10)
      await injectFault();
    return response ? summarizeResponse(response) : "no response";
  }
  const outcomes = await Promise.all(
    slots.flatMap((slot) => students.map((student) => bookSlot(student, slot))),
  );
  const storedIds = (await cluster.query("select id from bookings")).map(({ id }) => id);
  return {
    outcomes: new Set(outcomes),
    lostIds: acknowledgedIds.filter((id) => !storedIds.includes(id)),
  };
}

test("SIGKILL during a burst loses no acknowledged booking", async ({ cluster }) => {
  const { outcomes, lostIds } = await runBookingBurst(cluster, () =>
    cluster.servers[0].stop("SIGKILL"),
  );
  expect(outcomes).toEqual(new Set(["201", "no response"]));
  expect(lostIds).toEqual([]);
  expect(await cluster.findViolations()).toEqual([]);

  cluster.servers[0] = await startServerProcess({ DATABASE_URL: cluster.databaseUrl });
  const admin = createHttpClient(cluster.servers[0].url, cluster.admin.token);
  expect(
    (
      await admin.sendConfirmed("POST", "/closed-days", {
        date: cluster.lessonDate,
        reason: "Storm",
      })
    ).status,
  ).toBe(201);
});

test("the server recovers from terminated database connections", async ({ cluster }) => {
  const { outcomes, lostIds } = await runBookingBurst(cluster, () =>
    cluster.query(
      "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid() and backend_type = 'client backend'",
    ),
  );
  expect(outcomes).toEqual(new Set(["201", "503 database_unavailable"]));
  expect(lostIds).toEqual([]);
  expect(await cluster.findViolations()).toEqual([]);
  expect((await cluster.admin.get("/profile")).status).toBe(200);
});

test("SIGTERM lets a request in flight finish", async ({ cluster }) => {
  const student = await cluster.addStudent({ credits: 1 });
  const slot = await cluster.addSlot({ date: cluster.lessonDate });
  const blocker = await cluster.db.$client.connect();
  await blocker.query("begin; select from slots for update");
  const booking = student.post("/bookings", { slot_id: slot.id });
  await expect
    .poll(
      () =>
        cluster.query(
          "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
        ),
      { timeout: 10_000 },
    )
    .toHaveLength(1);

  const exitCode = cluster.servers[0].stop("SIGTERM");
  await expect
    .poll(() => cluster.anonymous.get("/health").catch(() => "refused"), { timeout: 10_000 })
    .toBe("refused");
  await blocker.query("commit");
  blocker.release();
  expect((await booking).status).toBe(201);
  expect(await exitCode).toBe(0);
});

test("two servers starting together migrate once", async () => {
  const database = await createThrowawayDatabase();
  onTestFinished(database.drop);
  const servers = await Promise.all(
    [1, 2].map(() => startServerProcess({ DATABASE_URL: database.url })),
  );
  await Promise.all(servers.map((server) => server.stop()));

  const { $client: pool } = connectDatabase(database.url);
  const { rows } = await pool.query(
    "select count(*)::int as run_count from drizzle.__drizzle_migrations group by hash",
  );
  await pool.end();
  expect(new Set(rows.map((row) => row.run_count))).toEqual(new Set([1]));
});

test("invalid settings stop the server and are named", async () => {
  await expect(
    startServerProcess({ DATABASE_URL: "mysql://localhost", PORT: "http" }),
  ).rejects.toThrow(/DATABASE_URL: .*\nPORT: /);
});

test("logs hold no password, token or personal text", async ({ cluster }) => {
  const { admin } = cluster;
  const password = randomUUID();
  await cluster.anonymous.post("/auth/login", { login: "private@example.com", password });
  await cluster.anonymous.post("/auth/login", `{"private": ${password}`);
  await admin.get("/users?q=private&cursor=invalid");
  await admin.get("/private");
  await cluster.query("alter table profiles add check (name not like 'Private%')");
  const failure = await admin.post("/users", {
    name: "Private Name",
    email: "private@example.com",
    role: "student",
    temporary_password: password,
  });
  await cluster.servers[0].stop();

  const output =
    cluster.servers[0].getOutput().replaceAll(process.cwd(), "") + JSON.stringify(failure.body);
  expect(output).toContain("23514");
  expect(output).not.toMatch(
    new RegExp(`private|argon2id|${password}|${admin.password}|${admin.token}`, "i"),
  );
});

test("a pg_dump restored into a new database serves the same school", async ({ cluster }) => {
  const slot = await cluster.addSlot({ date: cluster.lessonDate });
  const [student] = await cluster.addBookedStudents(slot, 2);
  const report = requireSuccess(
    await student.post("/reports", {
      spot: "Leme",
      rating: 3,
      text: "Maré alta",
      photo: await createBase64Photo(),
    }),
  );

  const copy = await createThrowawayDatabase();
  onTestFinished(copy.drop);
  const dump = execFileSync("pg_dump", ["--format=custom", cluster.databaseUrl]);
  execFileSync("pg_restore", ["--no-owner", "--exit-on-error", "--dbname", copy.url], {
    input: dump,
  });
  const restoredServer = await startServerProcess({ DATABASE_URL: copy.url });
  cluster.servers.push(restoredServer);

  const restoredAdmin = createHttpClient(restoredServer.url, cluster.admin.token);
  for (const path of [
    "/users?q=student",
    `/slots/${slot.id}`,
    `/credit-movements?student_id=${student.id}`,
    "/reports",
    report.photo_url,
  ]) {
    expect(await restoredAdmin.getBody(path), path).toEqual(await cluster.admin.getBody(path));
  }
});
