import type { Locator, Page } from "@playwright/test";

type Name = string | RegExp;

/** Inactive screens stay in the DOM, so text lookups keep only visible matches. */
export function getText(scope: Page | Locator, text: Name) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export function getButton(scope: Page | Locator, name: Name) {
  return scope.getByRole("button", { name, exact: true });
}

export function getField(page: Page, label: string) {
  return page
    .getByLabel(label, { exact: true })
    .and(page.locator("input:visible, textarea:visible"));
}

export function getHeading(page: Page, name: Name) {
  return page.getByRole("heading", { name, exact: true });
}

export function getSheet(page: Page) {
  return page.getByRole("dialog");
}

export function pressButton(scope: Page | Locator, name: Name) {
  return getButton(scope, name).click();
}

export function selectOption(scope: Page | Locator, name: Name) {
  return scope.getByRole("radio", { name, exact: true }).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole("tab", { name }).click();
}

export async function fillFields(page: Page, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel))
    await getField(page, label).fill(value);
}

export async function pickDate(page: Page, label: string, date: string) {
  await pressButton(page, new RegExp(`^${label}`));
  await getField(page, label).fill(date);
  await pressButton(page, "Use this date");
}

export async function submitSignIn(
  page: Page,
  { email, password }: { email: string; password: string },
) {
  await fillFields(page, { Email: email, Password: password });
  await pressButton(page, "Sign in");
}

export async function signOut(page: Page) {
  await openTab(page, "Profile");
  await pressButton(page, "Sign out");
}

export function readClipboard(page: Page) {
  return page.evaluate(() => navigator.clipboard.readText());
}

export function readStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}
