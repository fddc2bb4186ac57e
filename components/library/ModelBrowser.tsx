import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { GUTTER, SPACING } from '@/config/designTokens';
import { MODEL_SOURCES, SOURCE_LABELS } from '@/config/library';
import type { ModelFilterControls } from '@/hooks/library/useModelFilter';
import { filterModels, listCategories } from '@/services/library/modelFilter';
import type { Model } from '@/types/model';

import { CategoryChips } from './CategoryChips';
import { FreeImportMeter } from './FreeImportMeter';
import { NoCapturedModelsState, NoImportsState, NoMatchesState } from './LibraryEmptyStates';
import { ModelGrid } from './ModelGrid';
import { SearchField } from './SearchField';

const SOURCE_OPTIONS = MODEL_SOURCES.map((value) => ({ value, label: SOURCE_LABELS[value] }));

interface ModelBrowserProps {
  models: Model[];
  filterControls: ModelFilterControls;
  onPressModel(model: Model): void;
  /** Shown beside the search field. */
  importButton?: ReactElement;
  /** Shown with the captured models. */
  scanButton?: ReactElement;
  bottomInset?: number;
  /** Off in the tray, whose sheet has an animation of its own. Search results never fade. */
  hasFadeIn?: boolean;
}

/** The sources, search, categories and grid that the Library tab and the tray share. */
export function ModelBrowser({
  models,
  filterControls: { filter, selectSource, selectCategory, changeQuery },
  onPressModel,
  importButton,
  scanButton,
  bottomInset = 0,
  hasFadeIn = false,
}: ModelBrowserProps): ReactElement {
  const { source, category, query } = filter;
  const sourceModels = models.filter((model) => model.source === source);
  const hasSourceModels = sourceModels.length > 0;

  const header = (
    <View style={styles.header}>
      <View style={styles.searchRow}>
        <SearchField label="Search models" query={query} onChangeQuery={changeQuery} />
        {importButton}
      </View>
      {source === 'builtin' && (
        <CategoryChips
          categories={listCategories(sourceModels)}
          selectedCategory={category}
          onSelect={selectCategory}
        />
      )}
      {source === 'imported' && <FreeImportMeter />}
      {source === 'captured' && scanButton}
    </View>
  );

  function renderEmptyState(): ReactElement {
    if (hasSourceModels) return <NoMatchesState onShowAll={() => selectSource(source)} />;
    if (source === 'captured') return <NoCapturedModelsState scanButton={scanButton} />;
    return <NoImportsState />;
  }

  return (
    <>
      <SegmentedControl
        label="Source"
        options={SOURCE_OPTIONS}
        value={source}
        onChange={selectSource}
        style={styles.sources}
      />
      <ModelGrid
        // Each source starts scrolled to the top.
        key={source}
        models={filterModels(models, filter)}
        onPressModel={onPressModel}
        header={hasSourceModels ? header : null}
        emptyState={
          <View style={[styles.emptyState, !hasSourceModels && styles.centered]}>
            {renderEmptyState()}
          </View>
        }
        bottomInset={bottomInset}
        hasFadeIn={hasFadeIn && query === ''}
      />
    </>
  );
}

const styles = StyleSheet.create({
  sources: { marginHorizontal: GUTTER, marginBottom: SPACING.xs },
  header: { gap: SPACING.xs, paddingTop: SPACING.xxs, paddingBottom: SPACING.sm },
  searchRow: { flexDirection: 'row', gap: SPACING.xs },
  emptyState: { marginHorizontal: -GUTTER },
  centered: { flexGrow: 1, justifyContent: 'center' },
});
