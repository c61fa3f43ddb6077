import { MAX_IMPORT_ROWS } from "@remada/core/api/roster-import";
import { DomainError } from "@remada/core/errors";
import { parse } from "papaparse";

import { identifyColumn, type RosterField } from "./columns";

const DELIMITERS = ["\t", ";", ","];
const MAX_HEADER_LINE_LENGTH = 2_000;
const MAX_LINES_BEFORE_HEADER = 50;

export type RosterRecord = {
  line: number;
  values: Partial<Record<RosterField, string>>;
  /** Text to the right of the last header, usually from an unquoted delimiter inside a cell. */
  extraCells: string[];
};

type Header = { lineIndex: number; delimiter: string; titles: string[] };

function isHeader(cells: string[]): boolean {
  const fields = cells.map(identifyColumn);
  return fields.includes("name") && fields.includes("email");
}

// The header decides the delimiter: a title row or commas inside names would mislead a guess.
function findHeader(lines: string[]): Header {
  for (const [lineIndex, line] of lines.slice(0, MAX_LINES_BEFORE_HEADER).entries()) {
    if (line.length > MAX_HEADER_LINE_LENGTH) continue;
    for (const delimiter of DELIMITERS) {
      const [titles = []] = parse<string[]>(line, { delimiter }).data;
      if (isHeader(titles))
        return { lineIndex, delimiter, titles: titles.map((title) => title.trim()) };
    }
  }
  throw new DomainError("import_header_missing");
}

function mapColumns(titles: string[]): Map<RosterField, number> {
  const columns = new Map<RosterField, number>();
  for (const [index, title] of titles.entries()) {
    const field = identifyColumn(title);
    if (!field) continue;
    if (columns.has(field)) throw new DomainError("import_duplicate_column", { column: title });
    columns.set(field, index);
  }
  return columns;
}

/** People type a dash for an empty cell. */
function cleanCell(cell: string = ""): string {
  return cell.trim().replace(/^[-–—]+$/, "");
}

/** Splits pasted spreadsheet text into records. `line` counts from 1 in the pasted text. */
export function readRosterTable(text: string): {
  records: RosterRecord[];
  ignoredColumns: string[];
} {
  const lines = text.split(/\r\n|\r|\n/);
  const { lineIndex, delimiter, titles } = findHeader(lines);
  const columns = mapColumns(titles);
  const records: RosterRecord[] = [];
  let nextLine = lineIndex + 2;

  parse<string[]>(lines.slice(lineIndex + 1).join("\n"), {
    delimiter,
    newline: "\n",
    step: ({ data: cells, errors }) => {
      const line = nextLine;
      const rowText = cells.join("");
      nextLine += rowText.split("\n").length;
      // An unbalanced quote merges the following rows into one cell.
      if (errors.length > 0) throw new DomainError("import_unclosed_quote", { line });
      const isRepeatedHeader = titles.every((title, index) => cells[index]?.trim() === title);
      if (rowText.trim() === "" || isRepeatedHeader) return;
      if (records.length === MAX_IMPORT_ROWS) {
        throw new DomainError("import_too_many_rows", { limit: MAX_IMPORT_ROWS });
      }
      records.push({
        line,
        values: Object.fromEntries(
          [...columns].map(([field, index]) => [field, cleanCell(cells[index])]),
        ),
        extraCells: cells.slice(titles.length).filter((cell) => cell.trim() !== ""),
      });
    },
  });
  return { records, ignoredColumns: titles.filter((title) => title && !identifyColumn(title)) };
}
