import { formatPhone } from "@remada/core/input/phone";
import { Linking } from "react-native";

import { showToast } from "@/components/ui/toast";

/** Opens the dialler. On a device without one, shows the number. */
export function dialPhone(e164: string): void {
  Linking.openURL(`tel:${e164}`).catch(() => showToast(formatPhone(e164), "muted"));
}
