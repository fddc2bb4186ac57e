import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ModelPicture } from '@/components/library/ModelPicture';
import { ModelTags } from '@/components/library/ModelTags';
import { ClipsCard } from '@/components/model-detail/ClipsCard';
import { DimensionsCard } from '@/components/model-detail/DimensionsCard';
import { FileDetailsCard } from '@/components/model-detail/FileDetailsCard';
import { ModelActionsCard } from '@/components/model-detail/ModelActionsCard';
import { OpenModelButton } from '@/components/model-detail/OpenModelButton';
import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { TitleBar } from '@/components/ui/TitleBar';
import { Typography } from '@/components/ui/Typography';
import { GUTTER, SPACING } from '@/config/designTokens';
import { CATEGORY_LABELS, SOURCE_LABELS } from '@/config/library';
import { useModel } from '@/hooks/useStoredData';
import type { Model } from '@/types/model';
import type { RootScreenProps } from '@/types/navigation';
import { formatDate } from '@/utils/dates';

/** Of the window's height. It leaves the name and the dimensions visible without scrolling. */
const PICTURE_HEIGHT_FRACTION = 0.38;

function ModelDetails({ model }: { model: Model }): ReactElement {
  const pictureHeight = useWindowDimensions().height * PICTURE_HEIGHT_FRACTION;
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <ModelPicture model={model} style={{ height: pictureHeight }} />
      <View style={styles.heading}>
        <Typography role="heading" variant="title">
          {model.name}
        </Typography>
        <Typography tone="secondaryText">
          {model.source === 'builtin' ? model.description : `Added ${formatDate(model.createdAt)}`}
        </Typography>
        <ModelTags model={model} />
      </View>
      {model.kind === 'usdz' && <DimensionsCard model={model} />}
      {model.clips.length > 0 && <ClipsCard clips={model.clips} />}
      {model.source !== 'builtin' && <ModelActionsCard model={model} />}
      <FileDetailsCard model={model} />
    </ScrollView>
  );
}

export function ModelDetailScreen({
  route,
  navigation,
}: RootScreenProps<'ModelDetail'>): ReactElement {
  const model = useModel(route.params.modelId);
  const insets = useSafeAreaInsets();

  if (!model) {
    return (
      <ScreenFrame>
        <TitleBar title="Library" onBack={navigation.goBack} />
        <EmptyState
          icon="cube"
          title="This model was deleted"
          message="Go back to choose another one."
        />
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame>
      <TitleBar
        title={
          model.source === 'builtin' ? CATEGORY_LABELS[model.category] : SOURCE_LABELS[model.source]
        }
        onBack={navigation.goBack}
      />
      <ModelDetails model={model} />
      <Divider />
      <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, GUTTER) }]}>
        <OpenModelButton model={model} />
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, padding: GUTTER, paddingTop: SPACING.xxs },
  heading: { gap: 2, padding: SPACING.xxs },
  footer: { paddingHorizontal: GUTTER, paddingTop: SPACING.sm },
});
