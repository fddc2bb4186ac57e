import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { NameForm } from '@/components/ui/NameForm';
import { PressableScale } from '@/components/ui/PressableScale';
import { Sheet } from '@/components/ui/Sheet';
import { Typography } from '@/components/ui/Typography';
import { RADIUS, SPACING } from '@/config/designTokens';
import { useDialog } from '@/hooks/useDialog';
import { usePalette } from '@/hooks/usePalette';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useServices } from '@/hooks/useServices';
import type { Space } from '@/types/space';

import { SpaceCard } from './SpaceCard';

interface SwipeActionProps {
  icon: IconName;
  label: string;
  fill: 'accentFill' | 'dangerFill';
  onPress(): void;
}

function SwipeAction({ icon, label, fill, onPress }: SwipeActionProps): ReactElement {
  const palette = usePalette();
  return (
    <PressableScale
      tabIndex={-1}
      onPress={onPress}
      style={[styles.swipeAction, { backgroundColor: palette[fill] }]}
    >
      <Icon name={icon} color={palette.onFill} />
      <Typography variant="label" tone="onFill" maxFontSizeMultiplier={1.3}>
        {label}
      </Typography>
    </PressableScale>
  );
}

/** A Space with Rename and Delete, both behind a swipe and in its options sheet. */
export function SpaceRow({ space }: { space: Space }): ReactElement {
  const navigation = useRootNavigation();
  const { spaces } = useServices();
  const { confirmDestructiveAction, showError } = useDialog();
  const [visibleSheet, setVisibleSheet] = useState<'options' | 'rename' | null>(null);
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipedRef = useRef(false);

  function showSheet(sheet: typeof visibleSheet): void {
    swipeableRef.current?.close();
    setVisibleSheet(sheet);
  }

  function handleCardPress(): void {
    if (isSwipedRef.current) swipeableRef.current?.close();
    else navigation.navigate('ArSession', { spaceId: space.id });
  }

  async function renameSpace(name: string): Promise<void> {
    await spaces.renameSpace(space.id, name);
    showSheet(null);
  }

  async function deleteSpace(): Promise<void> {
    showSheet(null);
    const isConfirmed = await confirmDestructiveAction({
      title: `Delete “${space.name}”?`,
      message: 'This deletes its layout and room scan. Its photos and videos stay in the Gallery.',
      confirmLabel: 'Delete Space',
    });
    if (isConfirmed) await spaces.deleteSpace(space.id).catch(showError);
  }

  // Screen readers reach the same actions through the options sheet.
  const swipeActions = (
    <View aria-hidden style={styles.swipeActions}>
      <SwipeAction
        icon="pencil"
        label="Rename"
        fill="accentFill"
        onPress={() => showSheet('rename')}
      />
      <SwipeAction icon="trash" label="Delete" fill="dangerFill" onPress={deleteSpace} />
    </View>
  );

  return (
    <>
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        renderRightActions={() => swipeActions}
        onSwipeableOpenStartDrag={() => (isSwipedRef.current = true)}
        onSwipeableClose={() => (isSwipedRef.current = false)}
        containerStyle={styles.swipeable}
      >
        <SpaceCard
          space={space}
          onPress={handleCardPress}
          onShowOptions={() => showSheet('options')}
        />
      </Swipeable>
      <Sheet isOpen={visibleSheet === 'options'} title={space.name} onClose={() => showSheet(null)}>
        <ListRow icon="pencil" title="Rename" onPress={() => showSheet('rename')} />
        <ListRow icon="trash" hue="danger" title="Delete" onPress={deleteSpace} />
      </Sheet>
      <Sheet
        isOpen={visibleSheet === 'rename'}
        title="Rename Space"
        onClose={() => showSheet(null)}
      >
        <NameForm
          initialName={space.name}
          submitLabel="Save"
          getNameError={(name) => spaces.getNameError(name, space.id)}
          onSubmit={renameSpace}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  swipeable: { overflow: 'visible' },
  swipeActions: { flexDirection: 'row', gap: SPACING.xs, paddingLeft: SPACING.xs },
  swipeAction: {
    width: 80,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.card,
  },
});
