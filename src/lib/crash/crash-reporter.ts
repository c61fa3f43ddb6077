import type { Role } from "@remada/core/api/endpoint";

export type CrashUser = { id: string; role: Role };

export type CrashReporter = {
  setUser: (user: CrashUser | null) => void;
  reportError: (error: Error) => void;
};
