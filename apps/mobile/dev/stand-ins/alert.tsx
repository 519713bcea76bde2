import type { AlertServices } from '@/services/alert/types';

let granted = false;

/** Grants permission when asked, and logs what each morning's notification would say. */
export const alertStandIns: AlertServices = {
  dailyAlert: {
    permission: async () => ({ granted, canAskAgain: true }),
    async askPermission() {
      granted = true;
      return { granted, canAskAgain: true };
    },
    schedule: async ({ title, body }) => console.info(`Daily alert: ${title}. ${body}`),
    cancel: async () => {},
    onOpen: () => () => {},
  },
};
