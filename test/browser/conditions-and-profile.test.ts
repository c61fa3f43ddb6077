import sharp from "sharp";

import { expect, test } from "../support/browser-test";
import {
  fillFields,
  getButton,
  getField,
  getHeading,
  getText,
  pressButton,
  selectOption,
} from "../support/page-actions";
import { createBase64Photo, createImage } from "../support/images";

async function chooseGalleryPhoto(page) {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, "Gallery");
  const buffer = await createImage(3_200, 2_400).jpeg().toBuffer();
  await (await fileChooser).setFiles({ name: "sea.jpg", mimeType: "image/jpeg", buffer });
}

test("a failed upload keeps the report, and the retry posts a resized photo", async ({
  school,
  openApp,
}) => {
  const page = await openApp(school.admin, { path: "/reports" });
  await expect(getText(page, "No reports yet — be the first")).toBeVisible();
  await pressButton(page, "New report");
  await fillFields(page, { Spot: "Leme" });
  await selectOption(page, "5 stars");
  await chooseGalleryPhoto(page);
  await expect(getButton(page, "Remove photo")).toBeVisible();
  await page.route("**/reports", (route) => route.abort(), { times: 1 });
  await pressButton(page, "Post");
  await pressButton(page, "Try again");

  await expect(getHeading(page, "Reports")).toBeVisible();
  await expect(page.getByRole("img", { name: "Photo of the sea" })).toHaveJSProperty(
    "naturalWidth",
    1_600,
  );
});

test("an author edits a report and removes its photo", async ({ school, openApp }) => {
  const student = await school.addStudent();
  await student.post("/reports", {
    spot: "Leme",
    wave_m: 1.25,
    rating: 3,
    text: "",
    photo: await createBase64Photo(),
  });
  const page = await openApp(student, { path: "/reports" });
  await pressButton(page, "Edit report");
  await fillFields(page, { Spot: "Arpoador" });
  await pressButton(page, "Remove photo");
  await pressButton(page, "Save");
  await expect(getText(page, /edited$/)).toBeVisible();
  expect(await student.getItems("/reports")).toMatchObject([
    { spot: "Arpoador", wave_m: 1.25, photo_url: null },
  ]);
});

test("an admin deletes, but cannot edit, another person's report", async ({ school, openApp }) => {
  await (await school.addStudent()).post("/reports", { spot: "Leme", rating: 3, text: "" });
  const page = await openApp(school.admin, { path: "/reports", deniesPermissions: true });
  await expect(getButton(page, /^(Edit|Delete) report/)).toHaveCount(1);
  await pressButton(page, "Delete report");
  await pressButton(page, "Delete");
  await expect(getText(page, "No reports yet — be the first")).toBeVisible();
});

test("the minus button enters a negative tide, which can be deleted", async ({
  school,
  openApp,
}) => {
  const page = await openApp(school.admin, { path: "/edit-tides?date=2027-08-01" });
  await fillFields(page, { Time: "604", "Height (m)": "0,08" });
  await pressButton(page, "Minus sign");
  await pressButton(page, "Add tide");
  await expect(getText(page, "-0.08 m")).toBeVisible();
  await pressButton(page, "Delete the tide at 06:04");
  await pressButton(page, "Delete");
  await expect(getText(page, "No tide data for this day")).toBeVisible();
});

test("a user edits their name, phone and notifications", async ({ school, openApp }) => {
  const student = await school.addStudent();
  const page = await openApp(student, { path: "/profile" });
  await fillFields(page, { Name: "Ana Lima", Phone: "21 99876 5432" });
  await page.getByRole("switch").click();
  await expect(page.getByRole("switch")).not.toBeChecked();
  await pressButton(page, "Save");
  await expect(getField(page, "Phone")).toHaveValue("(21) 99876-5432");
  expect(await student.getBody("/profile")).toMatchObject({
    name: "Ana Lima",
    phone: "+5521998765432",
    notify: false,
  });
});

test("a user sets a profile photo", async ({ school, openApp }) => {
  const page = await openApp(school.admin, { path: "/profile" });
  await chooseGalleryPhoto(page);
  await expect(getButton(page, "Remove photo")).toBeVisible();
  const { photo_url } = await school.admin.getBody("/profile");
  expect(await sharp(await school.admin.getBody(photo_url)).metadata()).toMatchObject({
    width: 1_600,
    height: 1_200,
  });
});

test("a language chosen offline outranks the profile's and survives sign-out", async ({
  school,
  openApp,
}) => {
  const page = await openApp(await school.addStudent(), { path: "/profile" });
  await expect(getField(page, "Name")).toBeVisible();
  await page.context().setOffline(true);
  await selectOption(page, "Português");
  await pressButton(page, "Sair");
  await page.context().setOffline(false);
  await page.reload();
  await expect(getButton(page, "Entrar")).toBeVisible();
});

test("tapping a notification opens its subject", async ({ school, openApp }) => {
  const page = await openApp(await school.addStudent({ credits: 3 }));
  await pressButton(page.getByRole("log"), /3 credits added/);
  await expect(getText(page, "Balance: 3")).toBeVisible();
});

test("the bell keeps notices when permission is denied, and clears once read", async ({
  school,
  openApp,
}) => {
  const student = await school.addStudent({ credits: 3 });
  const page = await openApp(student, { deniesPermissions: true });
  await pressButton(page, "Notifications, 1 new");
  await expect(getText(page, "3 credits added")).toBeVisible();
  await pressButton(page, "Back");
  await expect(getButton(page, "Notifications")).toBeVisible();
});

test("an unknown route offers the way back", async ({ school, openApp }) => {
  const page = await openApp(school.admin, { path: "/unknown/route" });
  await pressButton(page, "Go to the start");
  await expect(getHeading(page, "Schedule")).toBeVisible();
});
