import { toInstant } from "@remada/core/rio-time";
import { expect, test } from "vitest";

import { parseRoster } from "./parse-roster";

const NOW = toInstant("2027-01-08", "08:00");

const expectedStudent = {
  name: "Sá, João",
  email: "joao@example.com",
  phone: "+5521998765432",
  level: "intermediate",
  lessons: 5,
  expires_on: "2027-02-03",
};

test.each([
  [
    "tabs",
    "Nome\tE-mail\tTelefone\tNível\tAulas restantes\tValidade\nSá, João\tjoao@example.com\t(21) 99876-5432\tIntermediário\t5\t03/02/2027",
  ],
  [
    "commas and quotes",
    'name,email,phone,level,remaining lessons,expiry\r\n"Sá, João",JOAO@example.com,21998765432,intermediate,5,2027-02-03\r\n',
  ],
  [
    "semicolons in another order",
    "VALIDADE;SALDO;NIVEL;CELULAR;EMAIL;ALUNO(A)\n3/2/27;5,0;INTERMEDIARIO;+55 21 99876 5432; joao@example.com ;Sá, João",
  ],
  [
    "a title and empty rows",
    "\ufeffAlunos, verão 2027;;;;;\n\nNome;Email;Fone;Nível;Aulas;Vence em\n;;;;;\nSá, João;joao@example.com;21998765432;intermediária;5 aulas;3 fev 2027\n\n",
  ],
])("%s give the same student", (_description, text) => {
  expect(parseRoster(text, NOW).rows).toMatchObject([{ status: "new", student: expectedStudent }]);
});

test.each([
  [";ana@example.com;;;;", "name", "required"],
  ["Ana;ana;;;;", "email", "invalid_email"],
  ["Ana;ana@example.com;123;;;", "phone", "invalid_phone"],
  ["Ana;ana@example.com;;constructor;;", "level", "invalid_level"],
  ["Ana;ana@example.com;;;1,5;", "lessons", "invalid_integer"],
  ["Ana;ana@example.com;;;101;", "lessons", "too_big"],
  ["Ana;ana@example.com;;;5;01/31/2027", "expires_on", "invalid_date"],
  ["Ana;ana@example.com;;;5;07/01/2027", "expires_on", "in_past"],
  ["Ana;ana@example.com;;;;;extra", "row", "extra_cells"],
])("the row %j is invalid in %s with %s", (row, field, code) => {
  const { rows } = parseRoster(`Title\nname;email;phone;level;lessons;expiry\n\n${row}`, NOW);
  expect(rows).toMatchObject([{ status: "invalid", line: 4, issues: [{ field, code }] }]);
});

test("a repeated email refers to its first line", () => {
  const { rows } = parseRoster("name,email\nAna,ana@example.com\nBia,ANA@example.com", NOW);
  expect(rows[1]).toMatchObject({
    status: "invalid",
    issues: [{ code: "duplicate_row", limit: 2 }],
  });
});

test("a dash is an empty cell", () => {
  const { rows } = parseRoster("name,email,phone,expiry\nAna,ana@example.com,-,—", NOW);
  expect(rows).toMatchObject([{ status: "new", student: { phone: null, expires_on: null } }]);
});

test("unrecognized columns are reported", () => {
  expect(parseRoster("Nome,Bairro,Email\nAna,Leme,ana@example.com", NOW).ignored_columns).toEqual([
    "Bairro",
  ]);
});

test.each([
  ["import_header_missing", "Ana,ana@example.com"],
  ["import_duplicate_column", "nome,email,telefone,celular"],
  ["import_unclosed_quote", 'name,email\n"Ana,ana@example.com\nBia,bia@example.com'],
  ["import_too_many_rows", `name,email${"\nAna,ana@example.com".repeat(2_001)}`],
])("the text is rejected with %s", (code, text) => {
  expect(() => parseRoster(text, NOW)).toThrow(expect.objectContaining({ code }));
});
