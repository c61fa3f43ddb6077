import { z } from "zod";

const issueCodeSchema = z.enum([
  "required",
  "invalid_value",
  "unknown_field",
  "too_short",
  "too_long",
  "too_small",
  "too_big",
  "invalid_number",
  "invalid_integer",
  "too_many_decimals",
  "invalid_characters",
  "invalid_email",
  "invalid_phone",
  "invalid_date",
  "invalid_time",
  "invalid_level",
  "in_past",
  "before_first_date",
  "after_last_date",
  "range_too_long",
  "beyond_window",
  "season_overlap",
  "not_a_teacher",
  "below_used",
  "common_password",
  "wrong_password",
  "same_password",
  "invalid_image",
  "image_too_large",
  "duplicate_row",
  "extra_cells",
]);

export const fieldIssueSchema = z.object({
  field: z.string(),
  code: issueCodeSchema,
  limit: z.number().optional(),
});

export type IssueCode = z.infer<typeof issueCodeSchema>;
export type FieldIssue = z.infer<typeof fieldIssueSchema>;

type IssueCause = Omit<FieldIssue, "field">;

/** Builds the options of a zod refinement that reports `code`. */
export function reportIssue(
  code: IssueCode,
  { field, limit }: { field?: string; limit?: number } = {},
): { params: IssueCause; path?: string[] } {
  return { params: { code, limit }, path: field ? [field] : undefined };
}

const FORMAT_ISSUE_CODES: Partial<Record<string, IssueCode>> = {
  email: "invalid_email",
  date: "invalid_date",
  time: "invalid_time",
  base64: "invalid_image",
};

function getIssueCause(issue: z.core.$ZodIssue): IssueCause {
  if (issue.code === "custom" && issue.params) return issue.params as IssueCause;
  if (issue.input === undefined || issue.input === null || issue.input === "") {
    return { code: "required" };
  }
  switch (issue.code) {
    case "invalid_type":
      if (issue.expected === "int") return { code: "invalid_integer" };
      return { code: issue.expected === "number" ? "invalid_number" : "invalid_value" };
    case "too_small":
      if (issue.origin === "array") return { code: "required" };
      return {
        code: issue.origin === "string" ? "too_short" : "too_small",
        limit: Number(issue.minimum),
      };
    case "too_big":
      return {
        code: issue.origin === "string" ? "too_long" : "too_big",
        limit: Number(issue.maximum),
      };
    case "invalid_format":
      return { code: FORMAT_ISSUE_CODES[issue.format] ?? "invalid_value" };
    default:
      return { code: "invalid_value" };
  }
}

function toFieldIssue(issue: z.core.$ZodIssue): FieldIssue {
  if (issue.code === "unrecognized_keys") {
    return { field: String(issue.keys[0]), code: "unknown_field" };
  }
  return { field: String(issue.path[0] ?? "body"), ...getIssueCause(issue) };
}

export type ValidationResult<Value> =
  { value: Value; issues?: undefined } | { value?: undefined; issues: FieldIssue[] };

/** Parses `input` and reports the first issue of each invalid field. */
export function validateInput<Value>(
  schema: z.ZodType<Value>,
  input: unknown,
): ValidationResult<Value> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { value: result.data };
  const issues = result.error.issues.map(toFieldIssue);
  return {
    issues: issues.filter((issue) => issues.find(({ field }) => field === issue.field) === issue),
  };
}
