import { expect, test } from 'vitest';

import { openComputer, openServer, openShop } from './desk';

test('Chromium finds nothing against installing the app', async () => {
  const { page } = await openComputer(await openServer());
  const chromium = await page.context().newCDPSession(page);

  const { data } = await chromium.send('Page.getAppManifest');
  const { installabilityErrors } = await chromium.send('Page.getInstallabilityErrors');

  expect(JSON.parse(data)).toMatchObject({ name: 'Pakki Bahi', display: 'standalone' });
  // A test's window is a private one, from which nothing can be installed.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});

test('with the server stopped, the app reopens with its data and its unsent work', async () => {
  const { server, customer, openDesk } = await openShop();
  const desk = await openDesk();
  await desk.page.evaluate(() => navigator.serviceWorker.ready);
  server.stop();
  await desk.goTo(`/party/${customer.id}`);
  await desk.press('You gave');
  await desk.fill({ Amount: '500' });
  await desk.save();
  await desk.page.close();

  const reopened = await desk.openWindow();

  await reopened.see('1 change waiting to be backed up');
  expect(await reopened.figure('You will get')).toBe('₹500');
});

test('a second window says why it cannot open, and opens once the first is closed', async () => {
  const first = await (await openShop()).openDesk();

  const second = await first.openWindow();
  await second.see('Pakki Bahi is open in another window');
  await first.page.close();
  await second.press('Parties');

  await second.see('Ganesh Stores');
});

test('books whose files are busy at start are kept, and open on trying again', async () => {
  const { server, openDesk } = await openShop();
  const first = await openDesk();
  await first.page.evaluate(() => navigator.serviceWorker.ready);
  server.stop();
  // As if the first window had closed, but its worker still held the files.
  await first.page.context().addInitScript(() => {
    if (isSecureContext) navigator.locks.request = (_name, granted) => granted();
  });

  const second = await first.openWindow();
  await second.see('Your books are not open yet');
  await first.page.close();
  await second.press('Try again');
  await second.press('Parties');

  await second.see('Ganesh Stores');
});

test('a page that fails to download says so, and opens on trying again', async () => {
  const desk = await (await openShop()).openDesk();
  await desk.page.route(/ImportScreen/, (route) => route.abort(), { times: 1 });

  await desk.goTo('/items/import');
  await desk.see('Something went wrong on this screen');
  await desk.press('Try again');

  await desk.see('Choose a file');
  expect(desk.takeErrors()).toMatchObject([{ message: expect.stringContaining('ImportScreen') }]);
});
