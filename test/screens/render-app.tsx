import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { configure } from "@testing-library/react-native";

import { AdaptersContext } from "@/hooks/use-adapters";
import { createHttpSchoolApi } from "@/services/http-school-api";
import { setOffline } from "@/store/connection-store";
import { endSession } from "@/store/session-store";
import { createTransportBindings } from "@/store/transport-bindings";

import { createMemoryPushService } from "../../dev/stand-ins/memory-push-service";

configure({ asyncUtilTimeout: 20_000 });

function createMemoryVault() {
  let content = null;
  return {
    read: async () => content,
    write: async (newContent) => void (content = newContent),
    clear: async () => void (content = null),
  };
}

afterEach(async () => {
  await act(async () => {
    await endSession(createMemoryVault());
    await AsyncStorage.clear();
    setOffline(false);
  });
});

/** Renders the whole app against `school`, and returns its adapters. */
export function renderApp(school, overrides = {}) {
  const tokenVault = createMemoryVault();
  const adapters = {
    tokenVault,
    api: createHttpSchoolApi(school.url, createTransportBindings(tokenVault)),
    pushService: createMemoryPushService(),
    crashReporter: { setUser: jest.fn(), reportError: jest.fn() },
    ...overrides,
  };
  renderRouter("./src/app", {
    wrapper: ({ children }) => <AdaptersContext value={adapters}>{children}</AdaptersContext>,
  });
  // The stand-in server responds in real time and outside act(), but renderRouter fakes timers.
  jest.useRealTimers();
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  return adapters;
}

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole("button", { name, disabled: false }));
}

export async function submitSignIn({ email, password }) {
  fireEvent.changeText(await screen.findByLabelText("Email"), email);
  fireEvent.changeText(screen.getByLabelText("Password"), password);
  await pressButton("Sign in");
}
