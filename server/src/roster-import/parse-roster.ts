import { MAX_PACKAGE_LESSONS } from "@remada/core/api/packages";
import type { Level } from "@remada/core/api/profile";
import type { ImportReport, ImportRow } from "@remada/core/api/roster-import";
import {
  allowBlank,
  createIntegerField,
  dateField,
  emailField,
  nameField,
  phoneField,
} from "@remada/core/input/fields";
import { type FieldIssue, reportIssue, validateInput } from "@remada/core/input/issues";
import { foldText, normalizeDate } from "@remada/core/input/typed-values";
import { isExpired } from "@remada/core/rules/credit-rules";
import { z } from "zod";

import type { RosterField } from "./columns";
import { readRosterTable, type RosterRecord } from "./read-table";

const MAX_ECHO_LENGTH = 120;

const LEVELS_BY_NAME = new Map<string, Level>([
  ["iniciante", "beginner"],
  ["basico", "beginner"],
  ["beginner", "beginner"],
  ["intermediario", "intermediate"],
  ["intermediaria", "intermediate"],
  ["intermediate", "intermediate"],
  ["avancado", "advanced"],
  ["avancada", "advanced"],
  ["advanced", "advanced"],
]);

const levelCell = z
  .string()
  .transform((text) => LEVELS_BY_NAME.get(foldText(text)))
  .refine((level) => level !== undefined, reportIssue("invalid_level"));

const lessonsCell = z.preprocess(
  (text: string) => text.replace(/ ?(aulas?|lessons?)$/i, ""),
  createIntegerField(0, MAX_PACKAGE_LESSONS),
);

const recordSchema = z.object({
  name: nameField,
  email: emailField,
  phone: allowBlank(phoneField),
  level: allowBlank(levelCell),
  lessons: allowBlank(lessonsCell),
  expires_on: allowBlank(z.preprocess(normalizeDate, dateField)),
});

function toInvalidRow({ line, values }: RosterRecord, issues: FieldIssue[]): ImportRow {
  const truncate = (text: string = ""): string => text.slice(0, MAX_ECHO_LENGTH);
  return {
    status: "invalid",
    line,
    label: truncate(values.name || values.email),
    issues: issues.map((issue) => ({
      ...issue,
      value: truncate(values[issue.field as RosterField]),
    })),
  };
}

function parseRecord(record: RosterRecord, now: Date): ImportRow {
  if (record.extraCells.length > 0)
    return toInvalidRow(record, [{ field: "row", code: "extra_cells" }]);
  const { value, issues } = validateInput(recordSchema, record.values);
  if (issues) return toInvalidRow(record, issues);

  const student = {
    name: value.name,
    email: value.email,
    phone: value.phone ?? null,
    level: value.level ?? null,
    lessons: value.lessons ?? 0,
    expires_on: value.expires_on ?? null,
  };
  if (student.lessons > 0 && isExpired(student.expires_on, now)) {
    return toInvalidRow(record, [{ field: "expires_on", code: "in_past" }]);
  }
  return { status: "new", line: record.line, student };
}

/** Classifies each pasted row as new or invalid. A repeated email's `limit` is its first line. */
export function parseRoster(text: string, now: Date): ImportReport {
  const { records, ignoredColumns } = readRosterTable(text);
  const linesByEmail = new Map<string, number>();
  const rows = records.map((record) => {
    const row = parseRecord(record, now);
    if (row.status === "invalid") return row;
    const firstLine = linesByEmail.get(row.student.email);
    if (firstLine)
      return toInvalidRow(record, [{ field: "email", code: "duplicate_row", limit: firstLine }]);
    linesByEmail.set(row.student.email, row.line);
    return row;
  });
  return { rows, ignored_columns: ignoredColumns };
}
