import type { LessonPackage } from "../api/packages";
import { getRioDate } from "../rio-time";

/** Validity of the package that replaces an expired credit when the school cancels. */
export const REPLACEMENT_VALIDITY_DAYS = 30;

const NO_EXPIRY_SORT_KEY = "9999";

export type PackageBalance = Pick<LessonPackage, "lessons_total" | "lessons_used" | "expires_on">;

/** A package counts through the end of `expiresOn` in Rio. */
export function isExpired(expiresOn: string | null, now: Date): boolean {
  return expiresOn !== null && expiresOn < getRioDate(now);
}

export function countPackageCredits(lessonPackage: PackageBalance, now: Date): number {
  if (isExpired(lessonPackage.expires_on, now)) return 0;
  return lessonPackage.lessons_total - lessonPackage.lessons_used;
}

export function countCredits(packages: PackageBalance[], now: Date): number {
  return packages.reduce((sum, lessonPackage) => sum + countPackageCredits(lessonPackage, now), 0);
}

/** Selects the usable package that expires soonest. Ties go to the first in `packagesOldestFirst`. */
export function selectPackageToDraw<Package extends PackageBalance>(
  packagesOldestFirst: Package[],
  now: Date,
): Package | undefined {
  const getSortKey = ({ expires_on }: Package): string => expires_on ?? NO_EXPIRY_SORT_KEY;
  return packagesOldestFirst
    .filter((lessonPackage) => countPackageCredits(lessonPackage, now) > 0)
    .sort((left, right) => getSortKey(left).localeCompare(getSortKey(right)))[0];
}
