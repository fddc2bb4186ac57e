import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/config/designTokens';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { ActionButton } from './ActionButton';
import { TextField } from './TextField';

interface NameFormProps {
  initialName: string;
  submitLabel: string;
  getNameError(name: string): string | null;
  /** A rejection is shown in a dialog, and the typed name stays. */
  onSubmit(name: string): Promise<unknown>;
}

export function NameForm({
  initialName,
  submitLabel,
  getNameError,
  onSubmit,
}: NameFormProps): ReactElement {
  const [name, setName] = useState(initialName);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { isRunning, runAction } = useAsyncAction();

  function changeName(text: string): void {
    setName(text);
    setErrorMessage(null);
  }

  function submitName(): void {
    const nameError = getNameError(name);
    setErrorMessage(nameError);
    if (nameError === null) void runAction(() => onSubmit(name));
  }

  return (
    <View style={styles.form}>
      <TextField
        label="Name"
        value={name}
        errorMessage={errorMessage}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onChangeText={changeName}
        onSubmitEditing={submitName}
      />
      <ActionButton label={submitLabel} isBusy={isRunning} onPress={submitName} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md },
});
