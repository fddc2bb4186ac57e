import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { CATEGORY_LABELS } from '@/config/library';
import type { ModelCategory } from '@/types/catalog';

interface CategoryChipsProps {
  categories: ModelCategory[];
  /** Null selects "All". */
  selectedCategory: ModelCategory | null;
  onSelect(category: ModelCategory | null): void;
}

export function CategoryChips({
  categories,
  selectedCategory,
  onSelect,
}: CategoryChipsProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Category">
      <ChipRow>
        {[null, ...categories].map((category) => (
          <Chip
            key={category ?? 'all'}
            label={category === null ? 'All' : CATEGORY_LABELS[category]}
            isSelected={category === selectedCategory}
            onPress={() => onSelect(category)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
