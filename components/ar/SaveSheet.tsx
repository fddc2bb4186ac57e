import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Banner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/config/designTokens';
import { ArSessionContext } from '@/contexts/ArSessionContext';
import { useArSession, useLayoutState, useSessionState } from '@/hooks/ar/useArSession';
import { OUTDATED_DRAFT_CONFIRMATION } from '@/hooks/savePrompts';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDialog } from '@/hooks/useDialog';
import { usePalette } from '@/hooks/usePalette';
import { useServices } from '@/hooks/useServices';
import { canSaveWorldMap } from '@/services/ar/sessionReducer';
import { formatCount } from '@/utils/formatting';

const SUGGESTED_NAMES = ['Living room', 'Bedroom', 'Office', 'Dining room', 'Kitchen', 'Hallway'];

interface SaveFormProps {
  onSaved(): void;
}

/** A scan that was captured as the sheet opened stays valid, wherever the camera points later. */
function ScanWarning(): ReactElement | null {
  const palette = usePalette();
  const isMapped = useSessionState(canSaveWorldMap);
  const [wasMappedOnOpen] = useState(isMapped);
  if (isMapped || wasMappedOnOpen) return null;
  return (
    <Banner
      icon="scan"
      hue="warning"
      title="Scan more of the room"
      message="Point the camera at the walls and furniture around you."
      style={{ backgroundColor: palette.inset }}
    />
  );
}

function SaveForm({ onSaved }: SaveFormProps): ReactElement {
  const { spaces } = useServices();
  const { saving, sessionStore, source } = useArSession();
  const { confirmDestructiveAction } = useDialog();
  const itemCount = useLayoutState((layout) => layout.items.length);
  const currentSpaceId = useSessionState((state) => state.spaceId);
  // A first save gives the session a Space, which must not change the buttons as the sheet closes.
  const [space] = useState(() => (currentSpaceId ? spaces.getSpace(currentSpaceId) : undefined));
  const [name, setName] = useState(space?.name ?? sessionStore.getState().newSpaceName);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { isRunning, runAction } = useAsyncAction();
  // After "Open without restoring", the label says that the opened Space stays as it is.
  const createLabel = source.spaceId === null ? 'Save Space' : 'Save as new';

  function changeName(text: string): void {
    setName(text);
    setErrorMessage(null);
    sessionStore.setState({ newSpaceName: text });
  }

  /** Resolves with false if the user keeps the stored layout. */
  async function updateSpace(spaceId: string): Promise<boolean> {
    const isConfirmed =
      !saving.isDraftOutdated() || (await confirmDestructiveAction(OUTDATED_DRAFT_CONFIRMATION));
    if (isConfirmed) await saving.updateSpace(spaceId, name);
    return isConfirmed;
  }

  /** Without a `spaceId` it creates a Space. */
  function submitForm(spaceId?: string): void {
    const nameError = spaces.getNameError(name, spaceId);
    setErrorMessage(nameError);
    if (nameError !== null) return;
    Keyboard.dismiss();
    void runAction(async () => {
      const isSaved = await (spaceId ? updateSpace(spaceId) : saving.saveNewSpace(name));
      if (isSaved) onSaved();
    });
  }

  return (
    <>
      <ScanWarning />
      <TextField
        label="Name"
        hint={`Saves ${formatCount(itemCount, 'item')} and a scan of this room.`}
        value={name}
        errorMessage={errorMessage}
        autoFocus={!space}
        enterKeyHint="done"
        onChangeText={changeName}
        onSubmitEditing={() => submitForm(space?.id)}
      />
      {!space && (
        <ChipRow>
          {SUGGESTED_NAMES.filter((text) => spaces.getNameError(text) === null).map((text) => (
            <Chip key={text} label={text} onPress={() => changeName(text)} />
          ))}
        </ChipRow>
      )}
      <View style={styles.buttons}>
        <ActionButton
          label={space ? 'Update' : createLabel}
          isBusy={isRunning}
          onPress={() => submitForm(space?.id)}
        />
        {space && (
          <ActionButton
            label="Save as new"
            variant="secondary"
            disabled={isRunning}
            onPress={() => submitForm()}
          />
        )}
      </View>
    </>
  );
}

interface SaveSheetProps extends SaveFormProps {
  isOpen: boolean;
  onClose(): void;
}

export function SaveSheet({ isOpen, onClose, onSaved }: SaveSheetProps): ReactElement {
  const session = useArSession();
  return (
    <Sheet isOpen={isOpen} title="Save this room" onClose={onClose}>
      <ArSessionContext value={session}>
        <SaveForm onSaved={onSaved} />
      </ArSessionContext>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.xs },
});
