import * as v from 'valibot';

import { placedItemsSchema } from '@/services/storage/placedItemsSchema';
import { createPlacedItem } from '../../support/records';

const ITEM = createPlacedItem();

function parseItems(input: unknown) {
  return v.parse(placedItemsSchema, input);
}

it('keeps the value of every field', () => {
  const item = createPlacedItem({
    anchorTransform: new Array<number>(16).fill(2),
    scale: 0.5,
    heightOffset: -0.25,
    rotationY: 3,
    activeClip: 'Wave',
    loop: false,
    isClipPaused: true,
  });

  expect(parseItems([item, ITEM])).toEqual([item, ITEM]);
});

it('omits unknown fields', () => {
  expect(parseItems([{ ...ITEM, color: 'red' }])).toEqual([ITEM]);
});

it.each(Object.keys(ITEM))('rejects an item without %s', (fieldName) => {
  expect(() => parseItems([{ ...ITEM, [fieldName]: undefined }])).toThrow(`invalid ${fieldName}`);
});

it.each([
  ['id', 1],
  ['modelId', null],
  ['transform', null],
  ['transform', new Array<string>(16).fill('0')],
  ['anchorTransform', new Array<number>(17).fill(0)],
  ['scale', Infinity],
  ['scale', '1'],
  ['heightOffset', null],
  ['rotationY', '0'],
  ['activeClip', 0],
  ['loop', 1],
  ['isClipPaused', 'false'],
  ['isLocked', null],
])('rejects an item whose %s is %p', (fieldName, value) => {
  expect(() => parseItems([{ ...ITEM, [fieldName]: value }])).toThrow(`invalid ${fieldName}`);
});

it.each([[null], [{}], [[null]], [['item']]])('rejects %j as items', (input) => {
  expect(() => parseItems(input)).toThrow();
});
