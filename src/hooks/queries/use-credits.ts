import type { CreditMovement, LessonPackage } from "@remada/core/api/packages";

import { type PagedQuery, type ScreenQuery, useListQuery, usePagedQuery } from "./use-screen-query";

export function usePackages(studentId: string): ScreenQuery<LessonPackage[]> {
  return useListQuery(["packages", studentId], (api) =>
    api.packages.list({ query: { student_id: studentId } }),
  );
}

export function useStatement(studentId: string): PagedQuery<CreditMovement> {
  return usePagedQuery(["statement", studentId], (api, cursor) =>
    api.packages.listMovements({ query: { student_id: studentId, cursor } }),
  );
}
