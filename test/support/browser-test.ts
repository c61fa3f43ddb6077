import { test as baseTest, type BrowserContextOptions, expect, type Page } from "@playwright/test";

import { type School, startSchool } from "./school";
import type { TestUser } from "./school-actions";

export { expect } from "@playwright/test";
export { TODAY, TOMORROW } from "./school-actions";

type OpenOptions = BrowserContextOptions & {
  path?: string;
  deniesPermissions?: boolean;
  /** Defaults to the server's time. */
  deviceTime?: Date;
};

type Fixtures = {
  school: School;
  /** Opens the app in a new browser profile, signed in as `user` unless it is null. */
  openApp: (user: TestUser | null, options?: OpenOptions) => Promise<Page>;
};

export function getBrowserEnvironment() {
  return { CORS_ORIGINS: process.env.PREVIEW_URL!, SCHOOL_PHONE: "(21) 2234-5678" };
}

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads fixture dependencies from this pattern.
  school: async ({}, provide) => {
    const school = await startSchool(getBrowserEnvironment());
    await provide(school);
    await school.dispose();
  },
  openApp: async ({ browser, school }, provide) => {
    const origin = process.env.PREVIEW_URL!;
    const pages: Page[] = [];
    const pageErrors: Error[] = [];

    await provide(async (user, options = {}) => {
      const {
        path = "/",
        deniesPermissions,
        deviceTime = school.getNow(),
        ...contextOptions
      } = options;
      const session = user && { accessToken: user.token, user: { id: user.id, role: user.role } };
      const localStorage = session
        ? [{ name: "remada.session", value: JSON.stringify(session) }]
        : [];
      const page = await browser.newPage({
        ...contextOptions,
        baseURL: origin,
        storageState: { cookies: [], origins: [{ origin, localStorage }] },
      });
      pages.push(page);
      page.on("pageerror", (error) => pageErrors.push(error));
      await page.clock.install({ time: deviceTime });
      await page.addInitScript((previewOptions) => Object.assign(globalThis, { previewOptions }), {
        apiUrl: school.url,
        deniesPermissions,
      });
      await page.goto(path);
      return page;
    });

    await Promise.all(pages.map((page) => page.close()));
    expect(pageErrors).toEqual([]);
  },
});
