import type { Role } from "@remada/core/api/endpoint";

import type { Database, PooledDatabase } from "./database/connection";
import type { Settings } from "./settings";

export type Clock = () => Date;

export type ServerDependencies = { db: PooledDatabase; clock: Clock; settings: Settings };

/** The authenticated caller. */
export type Actor = { id: string; role: Role; name: string; tokenHash: string };

/** The first argument of every operation. Inside a write, `db` is the transaction. */
export type Context = { db: Database; actor: Actor; now: Date };
