import type { Tour } from '../tour.mts';

async function itemList({ t, open, tap, shot }: Tour) {
  await open('/items');
  await shot('items');
  await tap(t('common.more'));
  await shot('items-menu');
  await tap(t('common.close'));
  await tap(t('items.scan'));
  await shot('items-scan');
  await tap(t('common.close'));
  for (const filter of ['low', 'expiring', 'archived']) {
    await open(`/items?filter=${filter}`);
    await shot(`items-${filter}`);
  }
}

async function itemForms({ t, page, open, tap, idOf, shot }: Tour) {
  await open('/edit-item');
  await shot('item-new');
  await tap(t('items.fields.unit'));
  await shot('units');
  await tap(t('common.close'));
  await open(`/edit-item?id=${await idOf('item', 'Glucose')}`);
  await page.getByLabel(t('items.fields.apparel')).scrollIntoViewIfNeeded();
  await shot('item-more-details');
  await tap(t('common.choose'));
  await shot('categories');
  await tap(t('common.close'));

  await open('/catalogue');
  await tap(t('catalogues.goods.riceLoose'));
  await shot('catalogue');
  await tap(t('catalogues.goods.riceLoose'));
  await tap(t('catalogues.shopType'));
  await shot('shop-types');
  await tap(t('common.close'));
}

async function itemPage({ t, open, tap, idOf, scroll, shot }: Tour) {
  await open(`/item/${await idOf('item', 'Ghee')}`);
  await shot('item');
  await tap(t('common.more'));
  await shot('item-menu');
  await tap(t('common.archive'));
  await shot('item-archive');
  await tap(t('common.cancel'));
  await tap('G-2041');
  await shot('batch');
  await tap(t('common.close'));

  await open(`/item/${await idOf('item', 'Glucose')}`);
  await scroll(500);
  await shot('item-history');
}

async function entries({ t, open, tap, idOf, shot }: Tour) {
  const changes = { count: 'Ghee', writeOff: 'Glucose', transfer: 'Glucose', opening: 'Ghee' };
  for (const [kind, name] of Object.entries(changes)) {
    await open(`/change-stock?itemId=${await idOf('item', name)}&kind=${kind}`);
    await shot(kind);
  }
  await open(`/stock-entry/${await idOf('stockTransfer')}`);
  await shot('entry');
  await tap(t('stock.undo.action'));
  await shot('entry-undo');
  await tap(t('common.cancel'));
  await open(`/stock-entry/${await idOf('openingStock')}`);
  await tap(t('common.edit'));
  await shot('entry-opening');
  await tap(t('common.close'));
}

async function godowns({ t, open, tap, shot }: Tour) {
  await open('/godowns');
  await shot('godowns');
  await tap('Back room');
  await shot('godown-menu');
  await tap(t('stock.godowns.rename'));
  await shot('godown-name');
  await tap(t('common.close'));
}

async function manufacture({ t, page, open, tap, type, idOf, shot }: Tour) {
  const recipeId = await idOf('recipe');
  await open('/manufacture');
  await shot('manufacture');
  await open(`/make?recipeId=${recipeId}`);
  await shot('make');
  const usual = await page.getByLabel(t('stock.make.qty'), { exact: true }).inputValue();
  await type(t('stock.make.qty'), '400');
  await shot('make-short');
  await tap(t('stock.make.action'));
  await shot('below-zero');
  await tap(t('common.cancel'));
  await type(t('stock.make.qty'), usual);

  await open(`/edit-recipe?id=${recipeId}`);
  await shot('recipe');
  await tap(t('common.delete'));
  await shot('recipe-delete');
  await tap(t('common.cancel'));
}

export async function walk(tour: Tour) {
  for (const part of [itemList, itemForms, itemPage, entries, godowns, manufacture]) {
    await part(tour);
  }
}
