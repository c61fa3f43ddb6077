import type { Notice } from "@remada/core/api/notices";

/** `wasTapped` is true when the user opened the system notification. */
export type PushMessage = { notice: Notice; wasTapped: boolean };
export type PushHandler = (message: PushMessage) => void;

export type PushService = {
  register: (token: string) => Promise<void>;
  unregister: () => Promise<void>;
  /** Returns the function that removes `handler`. */
  onReceive: (handler: PushHandler) => () => void;
};
