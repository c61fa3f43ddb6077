import type { PushHandler, PushMessage, PushService } from "@/lib/push/push-service";

export type MemoryPushService = PushService & {
  /** Each registered token in order, with null for an unregistration. */
  registrations: (string | null)[];
  emitMessage: (message: PushMessage) => void;
};

export function createMemoryPushService(): MemoryPushService {
  const registrations: (string | null)[] = [];
  const handlers = new Set<PushHandler>();
  return {
    registrations,
    register: async (token) => void registrations.push(token),
    unregister: async () => void registrations.push(null),
    onReceive: (handler) => {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    emitMessage: (message) => handlers.forEach((handler) => handler(message)),
  };
}
