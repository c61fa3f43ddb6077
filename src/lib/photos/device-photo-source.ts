import { MAX_PHOTO_BYTES, MAX_PHOTO_EDGE_PX } from "@remada/core/input/fields";
import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import type { PhotoOrigin, PhotoResult, PhotoSource } from "./photo-source";

// The first quality keeps a typical photo small enough to upload on a weak signal.
const JPEG_QUALITIES = [0.6, 0.4, 0.2];
const BYTES_PER_BASE64_CHARACTER = 3 / 4;

async function renderWithinEdgeLimit(uri: string): Promise<ImageRef> {
  // The picker may report 0 for a dimension, so the size comes from the decoded, upright image.
  const image = await ImageManipulator.manipulate(uri).renderAsync();
  if (Math.max(image.width, image.height) <= MAX_PHOTO_EDGE_PX) return image;
  const size =
    image.width >= image.height ? { width: MAX_PHOTO_EDGE_PX } : { height: MAX_PHOTO_EDGE_PX };
  image.release();
  return ImageManipulator.manipulate(uri).resize(size).renderAsync();
}

async function encodeWithinByteLimit(image: ImageRef): Promise<string> {
  for (const compress of JPEG_QUALITIES) {
    const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
    if (base64 && base64.length * BYTES_PER_BASE64_CHARACTER <= MAX_PHOTO_BYTES) return base64;
  }
  throw new Error(`The photo exceeds ${MAX_PHOTO_BYTES} bytes at the lowest JPEG quality`);
}

async function pickPhoto(origin: PhotoOrigin): Promise<PhotoResult> {
  // The system's gallery picker needs no permission.
  if (origin === "camera" && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return { status: "denied" };
  }
  const launchPicker =
    origin === "camera" ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const asset = (await launchPicker({ mediaTypes: ["images"] })).assets?.[0];
  if (!asset) return { status: "cancelled" };
  const image = await renderWithinEdgeLimit(asset.uri);
  return { status: "picked", base64Jpeg: await encodeWithinByteLimit(image) };
}

export const devicePhotoSource: PhotoSource = { pickPhoto };
