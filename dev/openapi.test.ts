import { expect, test } from "vitest";

import { generateOpenApiDocument } from "./openapi";

test("docs/openapi.yaml matches the schemas; `npm run openapi` rewrites it", async () => {
  await expect(await generateOpenApiDocument()).toMatchFileSnapshot("../docs/openapi.yaml");
});
