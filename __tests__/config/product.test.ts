import { readFileSync } from 'node:fs';

import { PRO_PRODUCT_ID } from '@/config/product';

it('declares PRO_PRODUCT_ID as a non-consumable in the StoreKit test configuration', () => {
  const configuration = JSON.parse(readFileSync('modules/billing/Roomtack.storekit', 'utf8'));

  expect(configuration.products).toMatchObject([
    { productID: PRO_PRODUCT_ID, type: 'NonConsumable' },
  ]);
});
