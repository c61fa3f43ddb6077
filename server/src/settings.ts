import { allowBlank, phoneField } from "@remada/core/input/fields";
import { z } from "zod";

function createListSetting(item: z.ZodType<string, string>): z.ZodType<string[]> {
  return z
    .string()
    .default("")
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item));
}

const environmentSchema = z.object({
  DATABASE_URL: z.string("is required").regex(/^postgres(ql)?:\/\//, "must be a postgres:// URL"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().min(1).default("127.0.0.1"),
  TRUSTED_PROXIES: createListSetting(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], "must be an IP address or CIDR range"),
  ),
  CORS_ORIGINS: createListSetting(z.url()),
  SCHOOL_PHONE: allowBlank(phoneField),
  LOG_LEVEL: z.enum(["silent", "error", "info"]).default("info"),
});

export type Settings = z.infer<typeof environmentSchema>;

export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const result = environmentSchema.safeParse(environment);
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`);
  throw new Error(`Invalid settings\n${lines.join("\n")}`);
}
