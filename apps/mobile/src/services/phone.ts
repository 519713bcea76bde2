import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { v7 } from 'uuid';

import { createSession } from '@bahi/core/session';

import { accountServices } from './account';
import { alertServices } from './alert';
import { contactServices } from './contact';
import { counterServices } from './counter';
import { DatePicker } from './dates/DatePicker';
import { files } from './files/files';
import { sharing } from './files/sharing';
import { network } from './network';
import { paperServices } from './paper';
import { databases } from './storage/databases';
import { secrets } from './storage/secrets';
import { openSettings } from './storage/settings';

import type { Services } from './types';

let idsMade = 0;

/** Hermes has no Web Crypto, and with our own random bytes uuid keeps ids in order only if we count. */
function newId(): string {
  idsMade += 1;
  return v7({ random: accountServices.randomBytes(16), seq: idsMade });
}

/** The real services of an Android phone or an iPhone. */
export function createPhoneServices(serverUrl: string): Services {
  const basics = { clock: { now: () => Date.now() }, settings: openSettings(), secrets };
  const session = createSession({
    ...basics,
    serverUrl,
    deviceName: Constants.deviceName ?? Platform.OS,
    newId,
    databases,
    network,
  });

  return {
    ...basics,
    session,
    files,
    sharing,
    DatePicker,
    ...accountServices,
    ...alertServices,
    ...contactServices,
    ...counterServices,
    ...paperServices,
  };
}
