import { v7 } from 'uuid';

import { getRecord, type Role } from '@bahi/core/books';
import { createBusiness } from '@bahi/core/business';
import { confirmedNumberOf } from '@bahi/core/records';
import { foundReplica, hasCode, withHeaders } from '@bahi/core/sync';
import { testClock } from '@bahi/core/test/clock';
import { OWNER_PHONE, rupees, shopOver, STARTER_NAMES, TEST_BUSINESS } from '@bahi/core/test/shop';

import { type Device, openDevice } from './device';
import { type FAULTS, faultyNetwork } from './network';
import { versionsIn, WORK, type WorkName } from './work';
import { sendInProcess } from '../../dev/in-process';
import { beginLogin } from '../../src/auth/tokens';
import { saveStaff } from '../../src/members/staff';
import { buildTestServer } from '../server';

const BILLER_PHONE = '+919800000002';

/** `a` and `b` are the owner's devices, and `c` is a biller's. */
export type DeviceName = 'a' | 'b' | 'c';

/** Something that can happen at any moment, even in the middle of a call. */
export type Happening =
  | { do: 'work'; on: DeviceName; work: WorkName; pick: number }
  | { do: 'backUp' }
  | { do: 'restore'; pick: number }
  | { do: 'deliverStragglers' };

export type Step =
  | Happening
  | { do: 'sync'; on: DeviceName; calls: ('delivered' | (typeof FAULTS)[number] | Happening)[] }
  | { do: 'crashInSync'; on: DeviceName; afterStatements: number };

async function foundShop({ books }: Device) {
  await foundReplica(books);
  await createBusiness(books, TEST_BUSINESS, STARTER_NAMES);

  const shop = shopOver(books);
  const customer = await shop.addParty({ openingBalance: rupees(70), creditLimit: rupees(9000) });
  const bill = await shop.sell(await shop.addItem({ openingStock: 50 }), 1, { party: customer });
  const payment = await getRecord(books, 'payment', await shop.pay(customer, rupees(10)));
  return { customer, samples: { bill, payment } };
}

/** Three devices of one shop, all in step, around the real server. Each clock is off by its skew. */
export async function startSimulation(skews: Record<DeviceName, number>) {
  const clock = testClock();
  const server = await buildTestServer({ clock });
  const network = faultyNetwork();

  // Ids count up, so that a failing history plays out the same way again.
  let ids = 0;
  const newId = () => v7({ msecs: (ids += 1), random: new Uint8Array(16) });
  const businessId = newId();

  async function addDevice(name: DeviceName, phone: string, role: Role) {
    const { token } = await beginLogin(server.services, phone);
    const send = withHeaders(sendInProcess(server.app), { authorization: `Bearer ${token}` });
    const device = { id: newId(), suffix: name.toUpperCase() };
    const ownClock = { now: () => clock.now() + skews[name] };
    const identity = { businessId, user: { phone, role }, device, clock: ownClock, newId };
    return openDevice(identity, network.over(send));
  }

  const devices = {
    a: await addDevice('a', OWNER_PHONE, 'owner'),
    b: await addDevice('b', OWNER_PHONE, 'owner'),
    c: await addDevice('c', BILLER_PHONE, 'biller'),
  };
  const { customer, samples } = await foundShop(devices.a);
  await devices.a.sync();
  await saveStaff(server.services, businessId, { phone: BILLER_PHONE, name: '', role: 'biller' });
  await devices.b.sync();
  await devices.c.sync();

  const backups = [await server.backUp()];
  const deals = new Set<string>();
  const numbersSeen = new Set<string>();
  const surprises: unknown[] = [];
  let saves = 0;

  async function work({ books }: Device, name: WorkName, pick: number) {
    const mark = `<${(saves += 1)}>`;
    try {
      await WORK[name]({ books, mark, pick, samples, deals });
    } catch (error) {
      if (!hasCode(error, 'common.ownerOnly')) throw error;
    }
  }

  /** After a restore a biller sends only its own saves, so only those numbers are its to keep. */
  async function noteNumbers({ books }: Device) {
    for (const version of await versionsIn(books)) {
      const number = confirmedNumberOf(version);
      const isItsToKeep = books.user.role === 'owner' || version.deviceId === books.device.id;
      if (number && isItsToKeep) numbersSeen.add(`${version.id} ${number.sequence}`);
    }
  }

  /** A backup newer than the one restored must never be restored afterwards. */
  async function restore(pick: number) {
    backups.splice((pick % backups.length) + 1);
    await server.restore(backups.at(-1)!);
  }

  async function sync({ on, calls }: Extract<Step, { do: 'sync' }>) {
    network.plan(calls.map((fate) => (typeof fate === 'string' ? fate : () => take(fate))));
    const problem = await devices[on].sync();
    network.plan([]);
    if (problem && !hasCode(problem, 'sync.unreachable', 'sync.serverRestored')) {
      surprises.push(problem);
    }
    await noteNumbers(devices[on]);
  }

  async function take(step: Step): Promise<void> {
    clock.advance(1000);
    switch (step.do) {
      case 'work':
        return work(devices[step.on], step.work, step.pick);
      case 'sync':
        return sync(step);
      case 'crashInSync':
        await devices[step.on].sync({ dieAfter: step.afterStatements });
        return noteNumbers(devices[step.on]);
      case 'backUp':
        backups.push(await server.backUp());
        return;
      case 'restore':
        return restore(step.pick);
      case 'deliverStragglers':
        return network.deliverStragglers();
    }
  }

  async function close() {
    for (const device of Object.values(devices)) device.close();
    await server.close();
  }

  return { server, businessId, customer, devices, deals, numbersSeen, surprises, take, close };
}

export type Simulation = Awaited<ReturnType<typeof startSimulation>>;
