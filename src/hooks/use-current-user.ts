import { type Session, useSessionStore } from "@/store/session-store";

// Screens can render once more between the end of a session and their removal.
const SIGNED_OUT_USER: Session["user"] = { id: "", role: "student" };

export function useCurrentUser(): Session["user"] {
  return useSessionStore((state) => state.session?.user ?? SIGNED_OUT_USER);
}

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.session !== null);
}
