import type { Profile } from "../api/profile";
import type { Report } from "../api/reports";

type User = Pick<Profile, "id" | "role">;

export function canEditReport(user: User, report: Pick<Report, "author_id">): boolean {
  return report.author_id === user.id;
}

export function canDeleteReport(user: User, report: Pick<Report, "author_id">): boolean {
  return user.role === "admin" || canEditReport(user, report);
}
