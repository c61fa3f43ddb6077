import sharp from "sharp";
import { expect } from "vitest";

import { requireSuccess, summarizeResponse, test } from "../../../test/support/server-test";
import { createBase64Photo, createImage } from "../../../test/support/images";

const report = { spot: "Arpoador", rating: 4, text: "" };

test("an upload is turned upright and loses its metadata", async ({ school }) => {
  const upload = await createImage(40, 20)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "S", GPSLatitude: "22/1 59/1 0/1" } })
    .jpeg()
    .toBuffer();
  const { photo_url } = requireSuccess(
    await school.admin.put("/profile", { photo: upload.toString("base64") }),
  );
  const { width, height, exif } = await sharp(await school.admin.getBody(photo_url)).metadata();
  expect({ width, height, exif }).toEqual({ width: 20, height: 40, exif: undefined });
});

test.for([
  ["text", "invalid_image", async () => Buffer.from("not an image")],
  [
    "SVG",
    "invalid_image",
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  [
    "a truncated JPEG",
    "invalid_image",
    async () => (await createImage(900, 900).jpeg().toBuffer()).subarray(0, 900),
  ],
  ["1,601 px", "image_too_large", () => createImage(1_601, 10).jpeg().toBuffer()],
  [
    "a small file with 64 megapixels",
    "image_too_large",
    () => createImage(8_000, 8_000).jpeg({ quality: 1 }).toBuffer(),
  ],
  ["more than 2 MB", "image_too_large", async () => Buffer.alloc(2 * 1024 * 1024 + 1)],
])("%s is rejected as %s", async ([, expectedCode, createUpload], { school }) => {
  const photo = (await createUpload()).toString("base64");
  expect(summarizeResponse(await school.admin.post("/reports", { ...report, photo }))).toBe(
    `422 invalid_input photo:${expectedCode}`,
  );
});

test("a photo is served as an uncacheable JPEG that browsers must not sniff", async ({
  school,
}) => {
  const { photo_url } = requireSuccess(
    await school.admin.put("/profile", { photo: await createBase64Photo() }),
  );
  expect(Object.fromEntries((await school.admin.get(photo_url)).headers)).toMatchObject({
    "content-type": "image/jpeg",
    "cache-control": "no-store",
    "x-content-type-options": "nosniff",
  });
});

test("a replaced photo is deleted", async ({ school }) => {
  const first = requireSuccess(
    await school.admin.put("/profile", { photo: await createBase64Photo() }),
  );
  const second = requireSuccess(
    await school.admin.put("/profile", { photo: await createBase64Photo() }),
  );
  expect((await school.admin.get(first.photo_url)).status).toBe(404);
  expect((await school.admin.get(second.photo_url)).status).toBe(200);
});

test("an edit without a photo field keeps the photo", async ({ school }) => {
  const { id, photo_url } = requireSuccess(
    await school.admin.post("/reports", { ...report, photo: await createBase64Photo() }),
  );
  expect((await school.admin.patch(`/reports/${id}`, { rating: 1 })).body.photo_url).toBe(
    photo_url,
  );
});

test("deleting a report deletes its photo", async ({ school }) => {
  const { id } = requireSuccess(
    await school.admin.post("/reports", { ...report, photo: await createBase64Photo() }),
  );
  await school.admin.delete(`/reports/${id}`);
  expect(await school.query("select id from photos")).toEqual([]);
});
