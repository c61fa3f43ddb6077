import type { Notice } from "@remada/core/api/notices";

import type { NotificationCenter } from "@/lib/push/notification-center";

const DISPLAY_DURATION_MS = 6_000;
const TRAY_STYLE =
  "position:fixed;top:8px;right:8px;display:grid;gap:8px;max-width:300px;z-index:1";
const BANNER_STYLE =
  "padding:12px;border:0;border-radius:12px;background:#222;color:#fff;font:14px sans-serif;text-align:left;white-space:pre-line";

/** Shows notifications as banners above the page, the way a phone's system would. */
export function createBrowserNotificationCenter(hasPermission: boolean): NotificationCenter {
  const tray = document.body.appendChild(document.createElement("div"));
  tray.role = "log";
  tray.style.cssText = TRAY_STYLE;
  const tapHandlers = new Set<(notice: Notice) => void>();

  return {
    enable: async () => {},
    disable: async () => tray.replaceChildren(),
    display: async (notice, { title, body }) => {
      if (!hasPermission) return;
      const banner = tray.appendChild(document.createElement("button"));
      banner.textContent = `${title}\n${body}`;
      banner.style.cssText = BANNER_STYLE;
      banner.onclick = () => {
        banner.remove();
        for (const handler of tapHandlers) handler(notice);
      };
      setTimeout(() => banner.remove(), DISPLAY_DURATION_MS);
    },
    onTap: (handler) => {
      tapHandlers.add(handler);
      return () => tapHandlers.delete(handler);
    },
  };
}
