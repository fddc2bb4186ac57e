import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { MIN_TOUCH_TARGET, RADIUS, SPACING, TEXT_STYLES } from '@/config/designTokens';
import { usePalette } from '@/hooks/usePalette';

interface SearchFieldProps {
  label: string;
  query: string;
  onChangeQuery(query: string): void;
}

export function SearchField({ label, query, onChangeQuery }: SearchFieldProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.field, { backgroundColor: palette.card }]}>
      <Icon name="search" size={18} color={palette.secondaryText} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.secondaryText}
        value={query}
        onChangeText={onChangeQuery}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.6}
        style={[styles.input, { color: palette.text }]}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          fill="none"
          iconColor={palette.secondaryText}
          onPress={() => onChangeQuery('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.xs,
    // The caret shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
  },
});
