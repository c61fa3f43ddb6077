import type { Notice } from "@remada/core/api/notices";

export type NoticeText = { title: string; body: string };

/** The device side of notifications. */
export type NotificationCenter = {
  /** Asks for permission and schedules background collection. */
  enable: () => Promise<void>;
  /** Stops background collection and removes displayed notifications. */
  disable: () => Promise<void>;
  /** Does nothing if permission was denied. */
  display: (notice: Notice, text: NoticeText) => Promise<void>;
  /** Returns the function that removes `handler`. */
  onTap: (handler: (notice: Notice) => void) => () => void;
};
