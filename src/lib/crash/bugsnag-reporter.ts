import Bugsnag, { type Config, type Event } from "@bugsnag/expo";

import type { CrashReporter, CrashUser } from "./crash-reporter";

// Bugsnag copies a thrown value that is not an Error into one of these metadata sections.
const THROWN_VALUE_SECTIONS = [
  "ErrorUtils globalHandler",
  "promise rejection tracking",
  "notify()",
  "error cause",
];

function removePersonalData(event: Event, user: CrashUser | null): void {
  for (const error of event.errors) {
    // The stack parser reads each further line of a multi-line message as a frame.
    error.stacktrace = error.stacktrace.filter(
      (frame) => frame.lineNumber !== undefined && !error.errorMessage.includes(frame.file),
    );
    error.errorMessage = "";
    // A thrown plain object's `name` becomes the class.
    if (!/^\w*Error$/.test(error.errorClass)) error.errorClass = "Error";
  }
  event.breadcrumbs = [];
  event.device.id = undefined;
  for (const section of THROWN_VALUE_SECTIONS) event.clearMetadata(section);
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
