import { startPreviewServer } from "../../dev/preview-server";

/** Playwright's global setup. Returns the teardown function. */
export default async function servePreview() {
  const preview = await startPreviewServer();
  process.env.PREVIEW_URL = preview.url;
  return preview.stop;
}
