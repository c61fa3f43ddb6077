import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { devicePhotoSource } from "@/lib/photos/device-photo-source";

jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(async () => ({
    canceled: false,
    assets: [{ uri: "file:///photo.heic", width: 0, height: 0 }],
  })),
}));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: { manipulate: jest.fn() },
}));

function mockImage(width, height) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ base64: "anBlZw==" })),
  };
  const context = { resize: jest.fn(() => context), renderAsync: async () => image };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context };
}

test("a denied camera permission gives the denied result", async () => {
  expect(await devicePhotoSource.pickPhoto("camera")).toEqual({ status: "denied" });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test("closing the picker gives the cancelled result", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await devicePhotoSource.pickPhoto("gallery")).toEqual({ status: "cancelled" });
});

test.each([
  [4032, 3024, [[{ width: 1600 }]]],
  [3024, 4032, [[{ height: 1600 }]]],
  [1600, 900, []],
])("a %d by %d photo is resized with %j", async (width, height, expectedCalls) => {
  const { context } = mockImage(width, height);
  await devicePhotoSource.pickPhoto("gallery");
  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test("a JPEG over 2 MB is encoded again at a lower quality", async () => {
  const { image } = mockImage(1600, 1600);
  image.saveAsync.mockResolvedValueOnce({ base64: "A".repeat(2_800_000) });
  expect(await devicePhotoSource.pickPhoto("gallery")).toEqual({
    status: "picked",
    base64Jpeg: "anBlZw==",
  });
  expect(image.saveAsync.mock.calls.map(([options]) => options.compress)).toEqual([0.6, 0.4]);
});
