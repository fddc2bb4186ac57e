import { render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';

import { FormScrollView } from '@/components/ui/FormScrollView';

function renderForm(): void {
  render(
    <FormScrollView>
      <TextInput />
    </FormScrollView>,
  );
}

function focusField(top: number): void {
  const field: TextInput = screen.UNSAFE_getByType(TextInput).instance;
  field.measureLayout = (_, onSuccess) => onSuccess(0, top, 300, 56);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(field);
}

function showKeyboard(): void {
  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 336 } });
}

afterEach(() => jest.clearAllMocks());

test('scrolls to the label of the focused field when the keyboard has opened', () => {
  renderForm();
  focusField(400);

  showKeyboard();

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 352 });
});

test('does not scroll while no field has focus', () => {
  renderForm();

  showKeyboard();

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
