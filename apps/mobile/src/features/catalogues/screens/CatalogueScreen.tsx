import { type ReactNode, useState } from 'react';

import {
  Button,
  Loaded,
  LoadedScreen,
  Screen,
  Select,
  showToast,
  useLeaveGuard,
} from '@/components';
import { goBack } from '@/navigation/go-back';
import { useBusiness } from '@/providers/business';
import { useText } from '@/providers/text';
import { SHOP_TYPES, type ShopType } from '@bahi/core/records';

import { CatalogueList } from '../components/CatalogueList';
import { useAddFromCatalogue, useCatalogue } from '../hooks/useCatalogue';

const NONE: ReadonlySet<string> = new Set();

function Catalogue({ ownType }: { ownType: ShopType }): ReactNode {
  const t = useText();
  const [shopType, setShopType] = useState(ownType);
  const [ticked, setTicked] = useState(NONE);
  const groups = useCatalogue(shopType);
  const addTicked = useAddFromCatalogue();
  const markSaved = useLeaveGuard(ticked.size > 0);

  async function add(): Promise<void> {
    const count = await addTicked(ticked);
    markSaved();
    showToast(t('catalogues.added', { count }));
    goBack();
  }

  const top = (
    <Select
      label={t('catalogues.shopType')}
      options={SHOP_TYPES.map((value) => ({ value, label: t(`catalogues.shopTypes.${value}`) }))}
      value={shopType}
      onChange={setShopType}
    />
  );
  const footer =
    ticked.size > 0 ? (
      <Button label={t('catalogues.add', { count: ticked.size })} onPress={add} />
    ) : (
      <Button variant="plain" label={t('catalogues.skip')} onPress={goBack} />
    );

  return (
    <Screen title={t('catalogues.title')} exit="close" scroll={false} top={top} footer={footer}>
      <Loaded query={groups}>
        {(offered) => (
          <CatalogueList
            key={offered.map((group) => group.name).join()}
            groups={offered}
            ticked={ticked}
            onChange={setTicked}
          />
        )}
      </Loaded>
    </Screen>
  );
}

export function CatalogueScreen(): ReactNode {
  return (
    <LoadedScreen query={useBusiness()}>
      {(business) => <Catalogue ownType={business.shopType} />}
    </LoadedScreen>
  );
}
