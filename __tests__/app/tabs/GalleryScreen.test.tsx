import { screen } from '@testing-library/react-native';

import { seedCapture, seedSpace } from '../../support/records';
import { renderApp } from '../../support/renderApp';
import { startServices } from '../../support/storage';
import { pressButton, pressControl, queryButton } from '../../support/userActions';

/** One photo, and one 12-second video taken in the Space "Den". */
async function openGallery() {
  const services = await startServices();
  const space = await seedSpace(services, 'Den');
  const photo = await seedCapture(services);
  await seedCapture(services, { type: 'video', spaceId: space.id });
  await renderApp(services);
  await pressControl('tab', 'Gallery');
  return { services, photoUri: services.fileStore.getUri(photo.filePath) };
}

async function deleteWithConfirmation() {
  await pressButton('Delete');
  await pressButton('Delete');
}

test('labels a video with its duration and Space', async () => {
  await openGallery();

  expect(screen.getByRole('button', { name: /^Video, 0:12, Den/ })).toBeOnTheScreen();
});

test('shares the visible photo', async () => {
  const { services, photoUri } = await openGallery();

  await pressButton(/^Photo/);
  await pressButton('Share');

  expect(services.shareSheet.sharedFiles).toMatchObject([{ uri: photoUri, extension: 'jpg' }]);
});

test('saves the visible photo to Photos', async () => {
  const { services, photoUri } = await openGallery();

  await pressButton(/^Photo/);
  await pressButton('Save to Photos');

  expect(services.photoLibrary.savedUris).toEqual([photoUri]);
});

test('keeps the photo and says so when Photos access is denied', async () => {
  const { services, photoUri } = await openGallery();
  services.photoLibrary.outcome = 'denied';

  await pressButton(/^Photo/);
  await pressButton('Save to Photos');

  expect(screen.getByText(/Everything stays in your Gallery/)).toBeOnTheScreen();
  expect(services.fileStore.listAllUris()).toContain(photoUri);
});

test('shows the remaining capture after a deletion in the viewer', async () => {
  await openGallery();
  await pressButton(/^Photo/);

  await deleteWithConfirmation();

  expect(screen.getByRole('heading', { name: 'Den' })).toBeOnTheScreen();
  expect(screen.getByText('1 of 1')).toBeOnTheScreen();
});

test('closes the viewer when its last capture is deleted', async () => {
  await openGallery();
  await pressButton(/^Photo/);

  await deleteWithConfirmation();
  await deleteWithConfirmation();

  expect(screen.getByText('No photos or videos yet')).toBeOnTheScreen();
});

test('deletes only the selected captures', async () => {
  await openGallery();
  await pressButton('Select');
  await pressControl('checkbox', /^Video/);

  await deleteWithConfirmation();

  expect(queryButton(/^Video/)).toBeNull();
  expect(screen.getByRole('button', { name: /^Photo/ })).toBeOnTheScreen();
});

test('saves every selected capture to Photos', async () => {
  const { services } = await openGallery();
  await pressButton('Select');
  await pressControl('checkbox', /^Video/);
  await pressControl('checkbox', /^Photo/);

  await pressButton('Save to Photos');

  expect(services.photoLibrary.savedUris).toHaveLength(2);
});
