export function fakeAlertServices() {
  const listeners = new Set<() => void>();
  let permission = { granted: false, canAskAgain: true };

  const dailyAlert = {
    /** What the person answers to the system's prompt. */
    allows: true,
    timesAsked: 0,
    scheduled: null,

    permission: async () => permission,
    async askPermission() {
      dailyAlert.timesAsked += 1;
      permission = { granted: dailyAlert.allows, canAskAgain: false };
      return permission;
    },
    async schedule(text) {
      dailyAlert.scheduled = text;
    },
    async cancel() {
      dailyAlert.scheduled = null;
    },
    onOpen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    tap: () => listeners.forEach((listener) => listener()),
  };
  return { dailyAlert };
}
