import Bugsnag, { type Config, type Event } from "@bugsnag/expo";

import type { CrashReporter, CrashUser } from "./crash-reporter";

function removePersonalData(event: Event, user: CrashUser | null): void {
  for (const error of event.errors) {
    // The stack parser reads each further line of a multi-line message as a frame.
    error.stacktrace = error.stacktrace.filter(
      (frame) => frame.lineNumber !== undefined && !error.errorMessage.includes(frame.file),
    );
    error.errorMessage = "";
  }
  event.breadcrumbs = [];
  event.device.id = undefined;
  // A promise rejected with a value that is not an Error has that value attached here.
  event.clearMetadata("promise rejection tracking");
  event.clearMetadata("ErrorUtils globalHandler");
  event.clearMetadata("notify()");
  event.setUser(user?.id);
  if (user) event.addMetadata("account", { role: user.role });
}

/** Starts reporting unhandled errors. Without `apiKey`, nothing is started or sent. */
export function createBugsnagReporter(
  settings: Partial<Pick<Config, "apiKey" | "endpoints">>,
): CrashReporter {
  let currentUser: CrashUser | null = null;
  const client = settings.apiKey
    ? Bugsnag.createClient({
        ...settings,
        apiKey: settings.apiKey,
        autoTrackSessions: false,
        enabledBreadcrumbTypes: [],
        logger: null,
        onError: (event) => removePersonalData(event, currentUser),
      })
    : null;

  return {
    setUser: (user) => {
      currentUser = user;
    },
    reportError: (error) => client?.notify(error),
  };
}
