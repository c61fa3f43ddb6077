import type { CrashReporter } from "@/lib/crash/crash-reporter";
import type { DatePicker } from "@/lib/date-picker/date-picker";
import type { PhotoSource } from "@/lib/photos/photo-source";
import type { PushService } from "@/lib/push/push-service";
import type { TokenVault } from "@/lib/session/token-vault";
import type { ShareSheet } from "@/lib/share/share-sheet";

import type { SchoolApi } from "./school-api";

/** Everything that the app needs from outside. The entry point provides it. */
export type Adapters = {
  api: SchoolApi;
  tokenVault: TokenVault;
  pushService: PushService;
  crashReporter: CrashReporter;
  photoSource: PhotoSource;
  datePicker: DatePicker;
  shareSheet: ShareSheet;
};
