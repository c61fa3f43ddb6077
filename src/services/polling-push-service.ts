import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Notice } from "@remada/core/api/notices";
import { MINUTE_MS } from "@remada/core/rio-time";
import { AppState, Platform } from "react-native";

import type { NoticeText, NotificationCenter } from "@/lib/push/notification-center";
import type { PushHandler, PushService } from "@/lib/push/push-service";
import { USER_KEY_PREFIX } from "@/lib/session/user-storage";

import { RequestError } from "./request-error";
import type { SchoolApi } from "./school-api";

// A set of ids and not a highest id, because notices can commit out of id order.
const DISPLAYED_IDS_KEY = `${USER_KEY_PREFIX}displayed-notices`;

type Dependencies = {
  api: SchoolApi;
  notificationCenter: NotificationCenter;
  describeNotice: (notice: Notice) => NoticeText;
};

export type PollingPushService = PushService & { collectNotices: () => Promise<void> };

/** Calls `callback` each minute while the app is open, and whenever it returns to the foreground. */
function startPolling(callback: () => void): () => void {
  const runIfOpen = (): void => {
    if (AppState.currentState === "active") callback();
  };
  const interval = setInterval(runIfOpen, MINUTE_MS);
  const subscription = AppState.addEventListener("change", runIfOpen);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

export function createPollingPushService({
  api,
  notificationCenter,
  describeNotice,
}: Dependencies): PollingPushService {
  const handlers = new Set<PushHandler>();
  let unsentToken: string | undefined;
  let stopPolling: (() => void) | undefined;
  let collection: Promise<void> | undefined;
  // Work that began before the latest unregister() compares this and stops.
  let unregisterCount = 0;

  async function displayNewNotices(): Promise<void> {
    const countAtStart = unregisterCount;
    if (unsentToken) {
      const platform = Platform.OS === "ios" ? "ios" : "android";
      await api.notices.registerPushToken({ body: { token: unsentToken, platform } });
      unsentToken = undefined;
    }
    const displayedIds = (await AsyncStorage.getItem(DISPLAYED_IDS_KEY))?.split(",") ?? [];
    const { items } = await api.notices.collect({});
    const newNotices = items.filter(({ id }) => !displayedIds.includes(String(id)));
    if (newNotices.length === 0) return;

    await AsyncStorage.setItem(DISPLAYED_IDS_KEY, items.map(({ id }) => id).join(","));
    for (const notice of newNotices.reverse()) {
      if (unregisterCount !== countAtStart) return;
      for (const handler of handlers) handler({ notice, wasTapped: false });
      await notificationCenter.display(notice, describeNotice(notice));
    }
  }

  function collectNotices(): Promise<void> {
    collection ??= displayNewNotices()
      .catch((error: unknown) => {
        // The next poll repeats a failed request.
        if (!(error instanceof RequestError)) throw error;
      })
      .finally(() => {
        collection = undefined;
      });
    return collection;
  }

  return {
    collectNotices,
    register: async (token) => {
      unsentToken = token;
      stopPolling ??= startPolling(collectNotices);
      await notificationCenter.enable();
      await collectNotices();
    },
    unregister: async () => {
      unregisterCount += 1;
      unsentToken = undefined;
      stopPolling?.();
      stopPolling = undefined;
      // After sign-out this request is not sent: revoking the session deletes its push token.
      await Promise.allSettled([api.notices.unregisterPushToken({}), notificationCenter.disable()]);
    },
    onReceive: (handler) => {
      handlers.add(handler);
      const removeTapHandler = notificationCenter.onTap((notice) =>
        handler({ notice, wasTapped: true }),
      );
      return () => {
        handlers.delete(handler);
        removeTapHandler();
      };
    },
  };
}
