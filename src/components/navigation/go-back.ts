import { router } from "expo-router";

/** Goes back, or to Schedule if a link or notification opened this screen first. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
