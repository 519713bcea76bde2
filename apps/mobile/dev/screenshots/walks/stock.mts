import type { Tour } from '../tour.mts';

async function items(tour: Tour) {
  const { t } = tour;
  await tour.open('/items');
  await tour.shot('items');
  await tour.tap(t('common.more'));
  await tour.shot('items-menu');
  await tour.tap(t('common.close'));
  for (const filter of ['low', 'expiring', 'archived']) {
    await tour.open(`/items?filter=${filter}`);
    await tour.shot(`items-${filter}`);
  }

  await tour.open('/edit-item');
  await tour.shot('item-new');
  await tour.open(`/edit-item?id=${await tour.idOf('item', 'Glucose')}`);
  await tour.page.getByLabel(t('items.fields.apparel')).scrollIntoViewIfNeeded();
  await tour.shot('item-more-details');
  await tour.open('/catalogue');
  await tour.tap(t('catalogues.goods.riceLoose'));
  await tour.shot('catalogue');
  await tour.tap(t('catalogues.goods.riceLoose'));
}

async function stock(tour: Tour) {
  const { t } = tour;
  const ghee = await tour.idOf('item', 'Ghee');
  await tour.open(`/item/${ghee}`);
  await tour.shot('item');
  await tour.tap('G-2041');
  await tour.shot('batch');
  await tour.tap(t('common.close'));

  const biscuits = await tour.idOf('item', 'Glucose');
  await tour.open(`/item/${biscuits}`);
  await tour.scroll(500);
  await tour.shot('item-history');
  const changes = { count: ghee, writeOff: biscuits, transfer: biscuits, opening: ghee };
  for (const [kind, itemId] of Object.entries(changes)) {
    await tour.open(`/change-stock?itemId=${itemId}&kind=${kind}`);
    await tour.shot(kind);
  }
  await tour.open(`/stock-entry/${await tour.idOf('stockTransfer')}`);
  await tour.shot('entry');
  await tour.open(`/stock-entry/${await tour.idOf('openingStock')}`);
  await tour.tap(t('common.edit'));
  await tour.shot('entry-opening');
  await tour.tap(t('common.close'));

  await tour.open('/godowns');
  await tour.tap('Back room');
  await tour.shot('godowns');
  await tour.tap(t('stock.godowns.rename'));
  await tour.shot('godown-name');
  await tour.tap(t('common.close'));
}

async function manufacture(tour: Tour) {
  const recipeId = await tour.idOf('recipe');
  await tour.open('/manufacture');
  await tour.shot('manufacture');
  await tour.open(`/make?recipeId=${recipeId}`);
  await tour.shot('make');
  await tour.open(`/edit-recipe?id=${recipeId}`);
  await tour.shot('recipe');
}

export async function walk(tour: Tour) {
  await items(tour);
  await stock(tour);
  await manufacture(tour);
}
