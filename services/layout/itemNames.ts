import type { PlacedItem } from '@/types/space';

/** Numbers the items of one model in placement order: "Armchair", "Armchair 2". */
export function getItemName(item: PlacedItem, items: PlacedItem[], modelName: string): string {
  const copies = items.filter(({ modelId }) => modelId === item.modelId);
  const copyNumber = copies.findIndex(({ id }) => id === item.id) + 1;
  return copyNumber > 1 ? `${modelName} ${copyNumber}` : modelName;
}
