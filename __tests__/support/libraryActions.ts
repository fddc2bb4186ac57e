import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeServices } from '@/dev/createFakeServices';
import type { SourceFile } from '@/dev/fakeExternalFiles';

import { pressButton, pressControl, queryButton } from './userActions';

export async function openLibrary(sourceLabel = 'Built-in'): Promise<void> {
  await pressControl('tab', 'Library');
  await pressControl('radio', sourceLabel);
}

function getCardLabelPattern(modelName: string): RegExp {
  return new RegExp(`^${modelName.replace(/[()]/g, '\\$&')},`);
}

export function queryModelCard(modelName: string) {
  return queryButton(getCardLabelPattern(modelName));
}

export async function searchModels(query: string): Promise<void> {
  fireEvent.changeText(await screen.findByRole('searchbox'), query);
}

/** Works in the Library tab and in the tray. */
export async function pressModelCard(modelName: string): Promise<void> {
  await searchModels(modelName);
  await pressButton(getCardLabelPattern(modelName));
}

export async function importFiles(services: FakeServices, files: SourceFile[]): Promise<void> {
  services.documentPicker.nextFiles = files;
  await pressButton('Import');
}
