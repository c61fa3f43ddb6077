import { Image, type ImageProps } from "expo-image";
import { type ReactNode, useMemo } from "react";

import { useAdapters } from "@/hooks/use-adapters";

/** Loads a photo with the bearer token. A photo's URL changes with its content, so caching is safe. */
export function ServerPhoto({ url, ...imageProps }: ImageProps & { url: string }): ReactNode {
  const { api } = useAdapters();
  const source = useMemo(() => api.getPhotoRequest(url), [api, url]);
  return <Image source={source} recyclingKey={url} cachePolicy="memory-disk" {...imageProps} />;
}
