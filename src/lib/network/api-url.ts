/** Validates EXPO_PUBLIC_API_URL. Only a development build may use plain HTTP. */
export function requireApiUrl(url: string | undefined, isDevelopment: boolean): string {
  const pattern = isDevelopment ? /^https?:\/\/\S+$/ : /^https:\/\/\S+$/;
  if (!url || !pattern.test(url)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, got ${JSON.stringify(url)}`);
  }
  return url.replace(/\/+$/, "");
}
