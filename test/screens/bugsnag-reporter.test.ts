import { once } from "node:events";
import { createServer } from "node:http";
import { text as readText } from "node:stream/consumers";

import Bugsnag from "@bugsnag/expo";

import { createBugsnagReporter } from "@/lib/crash/bugsnag-reporter";

const server = createServer();

beforeAll(() => once(server.listen(0, "127.0.0.1"), "listening"));
afterAll(() => server.close().closeAllConnections());

async function startReporter() {
  const url = `http://127.0.0.1:${server.address().port}`;
  ErrorUtils.setGlobalHandler(() => {});
  const reporter = createBugsnagReporter({
    apiKey: "0".repeat(32),
    endpoints: { notify: url, sessions: url },
  });
  // Bugsnag queues events until netinfo has reported a connection.
  await new Promise((resolve) => setTimeout(resolve));
  return reporter;
}

async function receivePayload() {
  const [request, response] = await once(server, "request");
  const payload = await readText(request);
  response.end();
  return payload;
}

test("an unhandled error is sent with the profile id, the role and the stack", async () => {
  (await startReporter()).setUser({ id: "profile-1", role: "teacher" });
  ErrorUtils.getGlobalHandler()(new TypeError("message"), false);
  const [event] = JSON.parse(await receivePayload()).events;
  expect(event).toMatchObject({
    unhandled: true,
    user: { id: "profile-1" },
    metaData: { account: { role: "teacher" } },
  });
  expect(event.exceptions[0].errorClass).toBe("TypeError");
  expect(event.exceptions[0].stacktrace[0].file).toContain("bugsnag-reporter.test.ts");
});

test.each([
  [
    "a multi-line message",
    new Error("Marina Costa\nmarina@example.com:09:30\n    at Marina (09:30:00)"),
  ],
  ["a cause", new Error("message", { cause: new Error("Marina Costa") })],
  ["a cause that is not an Error", new Error("message", { cause: { student: "Marina Costa" } })],
  ["a thrown object", { student: "Marina Costa" }],
  ["a thrown object with a name", { name: "Marina Costa", message: "Marina" }],
])("personal text in %s or on the console is not sent", async (_description, error) => {
  const consoleLog = jest.spyOn(console, "log").mockImplementation(() => {});
  await startReporter();
  console.log("Marina Costa");
  consoleLog.mockRestore();
  ErrorUtils.getGlobalHandler()(error, false);
  expect(await receivePayload()).not.toMatch(/marina/i);
});

test("a signed-out report has no user id and no device id", async () => {
  (await startReporter()).reportError(new Error("message"));
  const [event] = JSON.parse(await receivePayload()).events;
  expect([event.user.id, event.device.id]).toEqual([undefined, undefined]);
});

test("without an API key, no client is created", () => {
  const createClient = jest.spyOn(Bugsnag, "createClient");
  createBugsnagReporter({}).reportError(new Error("message"));
  expect(createClient).not.toHaveBeenCalled();
});
