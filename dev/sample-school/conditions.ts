import type { ReportFields } from "@remada/core/api/reports";
import { addMilliseconds, HOUR_MS, toRioWallTime } from "@remada/core/rio-time";
import type { Actor, Context } from "@remada/server/context";
import { createReport } from "@remada/server/reports/operations";
import { createTide } from "@remada/server/tides/operations";

const REPORTS: ReportFields[] = [
  {
    spot: "Prainha",
    wave_m: 1.8,
    wind: "cross",
    rating: 3,
    text: "Série pesada e correnteza forte no canto. Só para quem tem experiência.",
  },
  {
    spot: "Posto 6",
    wave_m: 0.5,
    wind: "calm",
    rating: 4,
    text: "Marolas lisinhas, perfeitas para a primeira aula.",
  },
  {
    spot: "Arpoador",
    wave_m: 1.2,
    wind: "offshore",
    rating: 5,
    text: "Esquerdas abrindo desde a pedra, água clara e pouca gente.",
  },
];

const TIDE_INTERVAL_MS = 6.21 * HOUR_MS;
const TIDE_COUNT = 100;

export async function seedReports(context: Context, authors: Actor[]): Promise<void> {
  for (const [index, report] of REPORTS.entries()) {
    const now = addMilliseconds(context.now, (index - REPORTS.length) * 9 * HOUR_MS);
    await createReport({ ...context, actor: authors[index] ?? context.actor, now }, report, null);
  }
}

/** These tides are invented. They are not a prediction. */
export async function seedTides({ db, now }: Context): Promise<void> {
  for (let index = 0; index < TIDE_COUNT; index += 1) {
    const isHigh = index % 2 === 0;
    const amplitude = 0.5 + 0.2 * Math.sin(index / 9);
    await createTide(db, {
      ...toRioWallTime(addMilliseconds(now, (index - 8) * TIDE_INTERVAL_MS)),
      kind: isHigh ? "high" : "low",
      height_m: 0.65 + (isHigh ? amplitude : -amplitude),
    });
  }
}
