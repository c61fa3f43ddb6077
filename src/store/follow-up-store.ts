import type { AffectedStudent } from "@remada/core/api/confirmation";
import type { Profile } from "@remada/core/api/profile";
import { create } from "zustand";

/** Results that an admin passes on after the form has closed. They are never persisted. */
type FollowUpState = {
  issuedLogin: { user: Profile; password: string } | null;
  affectedStudents: AffectedStudent[];
};

export const useFollowUpStore = create<FollowUpState>(() => ({
  issuedLogin: null,
  affectedStudents: [],
}));

export function setIssuedLogin(issuedLogin: FollowUpState["issuedLogin"]): void {
  useFollowUpStore.setState({ issuedLogin });
}

export function setAffectedStudents(affectedStudents: AffectedStudent[]): void {
  useFollowUpStore.setState({ affectedStudents });
}

export function clearFollowUps(): void {
  useFollowUpStore.setState(useFollowUpStore.getInitialState());
}
