import { randomInt } from 'node:crypto';

import { act, cleanup } from '@testing-library/react-native';
import axios from 'axios';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { ServicesContext } from '@/providers/services';
import { createBusiness } from '@bahi/core/business';
import { createSession } from '@bahi/core/session';
import { testDevice } from '@bahi/core/test/device';
import { openLink } from '@bahi/core/test/link';
import { shopOver, STARTER_NAMES, TEST_BUSINESS } from '@bahi/core/test/shop';

import { fakeAccountServices } from './fakes/account';
import { fakeAlertServices } from './fakes/alert';
import { fakeContactServices } from './fakes/contact';
import { fakeCounterServices } from './fakes/counter';
import { DatePicker } from './fakes/DatePicker';
import { fakeFileServices } from './fakes/files';
import { fakePaperServices } from './fakes/paper';
import { settle } from './user';

const phonesInUse = [];
const appStateListeners = new Set();

jest.mocked(AppState.addEventListener).mockImplementation((_event, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

afterEach(async () => {
  cleanup();
  for (const phone of phonesInUse.splice(0)) {
    await phone.session.stop();
    await phone.link.close();
  }
});

export const freshNumber = () => `+917${randomInt(100_000_000, 1_000_000_000)}`;

/** The code that the test server last sent to a number. */
export async function codeSentTo(phone) {
  const reply = await axios.get(`${process.env.TEST_SERVER_URL}/test/code`, { params: { phone } });
  return reply.data.code;
}

/**
 * A phone with the app freshly installed, on 7 January 2027. Its fakes are its own properties, as
 * in `phone.sharing.sharedFiles`. Only one phone at a time can have its app on the screen.
 */
export async function newPhone(number = freshNumber()) {
  const link = await openLink(process.env.TEST_SERVER_URL);
  const device = testDevice(link);

  const phone = {
    ...device,
    ...fakeAccountServices(),
    ...fakeAlertServices(),
    ...fakeContactServices(),
    ...fakeCounterServices(),
    ...fakeFileServices(),
    ...fakePaperServices(),
    DatePicker,
    session: createSession(device),
    number,
    link,

    business: () => phone.session.state.getState().business,

    /** Opens the app, as a link to that route would. */
    async launch(initialUrl = '/') {
      cleanup();
      await phone.session.start();
      await phone.business()?.sync.noteLocalChange();
      await phone.business()?.sync.idle();
      const wrapper = ({ children }) => <ServicesContext value={phone}>{children}</ServicesContext>;
      renderRouter('./src/app', { initialUrl, wrapper });
      // renderRouter turns fake timers on, but the server and its sockets run in real time.
      jest.useRealTimers();
      await settle();
    },

    /** Kills the app and opens it again. Only what was stored is left. */
    async restart(initialUrl = '/') {
      cleanup();
      await phone.session.stop();
      phone.session = createSession(device);
      await phone.launch(initialUrl);
    },

    /** Follows a link while the app is running. */
    async open(href) {
      act(() => router.push(href));
      await settle();
    },

    async setAppState(state) {
      act(() => [...appStateListeners].forEach((listener) => listener(state)));
      await settle();
    },

    syncNow: () => act(() => phone.business().sync.syncNow()),
  };
  phonesInUse.push(phone);
  return phone;
}

/** Signed in, with whatever books the account has restored, and not yet launched. */
export async function signedInPhone(number = freshNumber()) {
  const phone = await newPhone(number);
  await phone.session.start();
  await phone.session.requestCode(number);
  await phone.session.signIn(number, await codeSentTo(number));
  return phone;
}

/** An owner's phone with an empty shop. Fill the books through `shop`, then launch. */
export async function ownersPhone(details = {}) {
  const phone = await signedInPhone();
  await phone.session.addBusiness((books) =>
    createBusiness(books, { ...TEST_BUSINESS, ...details }, STARTER_NAMES),
  );
  return { phone, shop: shopOver(phone.business().books) };
}

/** The phone of a biller whom that owner has just taken on. */
export async function billersPhone(owner) {
  const number = freshNumber();
  await owner.syncNow();
  await owner.business().office.saveStaff({ phone: number, name: 'Counter', role: 'biller' });
  return signedInPhone(number);
}
