import { getLocales } from "expo-localization";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";

import { TODAY } from "../support/school-actions";
import { startStandInSchool } from "../support/stand-in-school";
import { pressButton, renderApp, submitSignIn } from "./render-app";

let school;
let student;
let slot;

beforeEach(async () => {
  school = await startStandInSchool();
  student = await school.addStudent({ credits: 2 });
  slot = await school.addSlot({ date: TODAY, start_time: "15:00" });
});

afterEach(() => school.dispose());

async function openSchedule(overrides?) {
  const adapters = renderApp(school, overrides);
  await submitSignIn(student);
  await screen.findByText("15:00");
  return adapters;
}

describe("sign-in", () => {
  test("lands on Schedule with the student's tabs", async () => {
    await openSchedule();
    expect(screen.getByRole("tab", { name: "Schedule" })).toBeSelected();
    expect(screen.getByRole("tab", { name: "Lessons" })).toBeOnTheScreen();
    expect(screen.queryByRole("tab", { name: "Students" })).toBeNull();
  });

  test("keeps the login after a wrong password", async () => {
    renderApp(school);
    await submitSignIn({ ...student, password: "incorrect" });
    expect(await screen.findByText("Login or password incorrect")).toBeOnTheScreen();
    expect(screen.getByLabelText("Email")).toHaveDisplayValue(student.email);
  });

  test("shows when the token vault fails to read", async () => {
    renderApp(school, { tokenVault: { read: () => Promise.reject(new Error("Keychain error")) } });
    expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
  });

  test("is in Portuguese on a device with an unsupported language", async () => {
    getLocales.mockReturnValueOnce([{ languageCode: "de" }]);
    renderApp(school);
    expect(await screen.findByRole("button", { name: "Entrar" })).toBeOnTheScreen();
  });

  test("switches from the device's language to the profile's", async () => {
    await student.put("/profile", { language: "pt" });
    await openSchedule();
    expect(await screen.findByRole("tab", { name: "Agenda" })).toBeOnTheScreen();
  });
});

describe("booking", () => {
  test("takes two taps from Schedule", async () => {
    await openSchedule();
    await pressButton(/15:00/);
    await pressButton("Book · 1 credit");
    expect(await screen.findByRole("button", { name: "Cancel booking" })).toBeOnTheScreen();
    expect(await screen.findByText("1 credit")).toBeOnTheScreen();
  });

  test.each([
    [{ htmlStatus: 200 }, /sign in to the network/],
    [{ htmlStatus: 502 }, /did not come through/],
    [{ isFailing: true }, /failed on our side/],
    [{ isUnreachable: true }, /cannot be reached/],
  ])("explains the fault %j and keeps the slot on screen", async (faults, expectedMessage) => {
    await openSchedule();
    await pressButton(/15:00/);
    school.setFaults(faults);
    fireEvent.press(screen.getByRole("button", { name: "Book · 1 credit" }));
    expect(await screen.findAllByText(expectedMessage)).not.toHaveLength(0);
    expect(screen.getByText("4 free places")).toBeOnTheScreen();
  });
});

describe("notifications", () => {
  function createNotice(profileId) {
    return { id: 1, profile_id: profileId, content: { kind: "booking_created", slot_id: slot.id } };
  }

  test("register at sign-in and unregister at sign-out", async () => {
    const { pushService } = await openSchedule();
    fireEvent.press(screen.getByRole("tab", { name: "Profile" }));
    await pressButton("Sign out");
    await waitFor(() => expect(pushService.registrations).toEqual([expect.any(String), null]));
  });

  test("refresh the data that they concern", async () => {
    const { pushService } = await openSchedule();
    await act(async () => {
      await student.bookSlot(slot);
      pushService.emitMessage({ notice: createNotice(student.id), wasTapped: false });
    });
    expect(await screen.findByText("Your booking")).toBeOnTheScreen();
  });

  test.each([
    ["open their slot when tapped", () => student.id, () => `/slots/${slot.id}`],
    ["are ignored if addressed to another user", () => school.admin.id, () => "/"],
  ])("%s", async (_description, getRecipientId, getExpectedPath) => {
    const { pushService } = await openSchedule();
    await act(async () =>
      pushService.emitMessage({ notice: createNotice(getRecipientId()), wasTapped: true }),
    );
    expect(screen).toHavePathname(getExpectedPath());
  });
});

test("a crash is reported, and trying again restores the app", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  const error = new Error("Simulated crash");
  const { crashReporter } = renderApp(school);
  crashReporter.setUser.mockImplementationOnce(() => {
    throw error;
  });
  await submitSignIn(student);
  await pressButton("Try again");
  expect(await screen.findByText("15:00")).toBeOnTheScreen();
  expect(crashReporter.reportError).toHaveBeenCalledWith(error);
  consoleError.mockRestore();
});
