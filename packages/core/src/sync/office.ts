import { describeHistory, type HistoryEntry } from './history';
import { ask, type Send } from './http';
import { accountPhone } from './mobile-number';
import { type Device, devicesReply, historyReply, type StaffMember, staffReply } from './protocol';

/** What an owner asks of the server itself. Each needs a signal, and throws a Problem without. */
export interface Office {
  listStaff(): Promise<StaffMember[]>;
  /** Adds a person, or changes their name or role. */
  saveStaff(member: StaffMember): Promise<void>;
  removeStaff(phone: string): Promise<void>;
  listDevices(): Promise<Device[]>;
  /** Signs the device out. It comes back only with a new code. */
  removeDevice(id: string): Promise<void>;
  /** Every save of a bill that has reached the server, oldest first. */
  historyOf(documentId: string): Promise<HistoryEntry[]>;
}

function staffUrl(phone: string): string {
  return `/staff/${encodeURIComponent(accountPhone(phone))}`;
}

export function createOffice(send: Send): Office {
  return {
    async listStaff() {
      return (await ask(send, staffReply, { url: '/staff' })).staff;
    },
    async saveStaff({ phone, name, role }) {
      await send({ method: 'PUT', url: staffUrl(phone), data: { name, role } });
    },
    async removeStaff(phone) {
      await send({ method: 'DELETE', url: staffUrl(phone) });
    },
    async listDevices() {
      return (await ask(send, devicesReply, { url: '/devices' })).devices;
    },
    async removeDevice(id) {
      await send({ method: 'DELETE', url: `/devices/${id}` });
    },
    async historyOf(documentId) {
      return describeHistory(await ask(send, historyReply, { url: `/history/${documentId}` }));
    },
  };
}
