// The real adapters, which hold the only imports of Skia and the printer libraries.
import '@/services/paper';

import { ownersPhone } from '../phone';
import { see } from '../user';

const HEAVY_LIBRARIES = [
  '@shopify/react-native-skia',
  'fflate',
  'fuse.js',
  'jsbarcode',
  'papaparse',
  'qrcode',
  'react-native-ble-plx',
  'react-native-bluetooth-classic',
  'react-native-tcp-socket',
  'react-native-view-shot',
  'xlsx',
];

const filesLoadedFrom = (folder) =>
  Object.keys(require.cache).filter((file) => file.includes(`/${folder}/`));

const isLoaded = (library) => filesLoadedFrom(`node_modules/${library}`).length > 0;

describe('by the time Home shows', () => {
  beforeEach(async () => {
    const { phone, shop } = await ownersPhone();
    await shop.sell(await shop.addItem(), 1);
    await phone.launch();
    await see('Recent bills');
  });

  test('Kysely has loaded, and no heavy library has', () => {
    expect(['kysely', ...HEAVY_LIBRARIES].filter(isLoaded)).toEqual(['kysely']);
  });

  test('no catalogue has loaded', () => {
    expect(filesLoadedFrom('core/src/catalogues')).toEqual([]);
  });

  test('only the language in use has loaded', () => {
    expect(filesLoadedFrom('i18n/src/locales')).toEqual([expect.stringMatching(/en\.json$/)]);
  });
});
