export type PhotoOrigin = "camera" | "gallery";

export type PhotoResult =
  { status: "picked"; base64Jpeg: string } | { status: "cancelled" | "denied" };

/** Returns a photo within the API's edge and byte limits. */
export type PhotoSource = { pickPhoto: (origin: PhotoOrigin) => Promise<PhotoResult> };
