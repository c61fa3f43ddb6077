import type { ImportedStudent } from "@remada/core/api/roster-import";
import { foldText } from "@remada/core/input/typed-values";

export type RosterField = keyof ImportedStudent;

// Patterns match a header in lower case, without accents, spaces or punctuation.
const HEADER_PATTERNS: [RosterField, RegExp][] = [
  ["name", /^(nome(completo|d[oa]alun[oa])?|alun[oa]a?s?|(full|student)?name|student)$/],
  ["email", /^((enderecode)?email(address|d[oa]alun[oa])?|login(email)?)$/],
  [
    "phone",
    /^(tel|telefone(celular)?|fone|cel|celular|whats(app)?|(tele|cell|mobile)?phone(number)?|mobile)$/,
  ],
  ["level", /^(nivel|level)$/],
  [
    "lessons",
    /^((aulas|creditos)(restantes|disponiveis)?|saldo(deaulas)?|(remaining)?(lessons|credits)(left|remaining)?|balance)$/,
  ],
  [
    "expires_on",
    /^((datade)?(validade|vencimento|expiracao)|(vence|expira)(em)?|valid[oa]ate|(expiry|expiration)(date)?|expires(on)?|validuntil)$/,
  ],
];

export function identifyColumn(header: string): RosterField | undefined {
  const key = foldText(header)
    .replace(/\(.*?\)/g, "")
    .replace(/[^a-z\d]/g, "");
  return HEADER_PATTERNS.find(([, pattern]) => pattern.test(key))?.[0];
}
