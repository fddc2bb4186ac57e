import { FakeKeyValueStore } from '@/dev/FakeKeyValueStore';

async function writeOnFullDisk(store: FakeKeyValueStore, key: string, value: string) {
  store.isDiskFull = true;
  await expect(store.setItem(key, value)).rejects.toMatchObject({ code: 'insufficientStorage' });
  store.isDiskFull = false;
}

it('loses both values when a write that shrinks a value to 1,024 characters fails', async () => {
  const store = new FakeKeyValueStore();
  await store.setItem('key', 'x'.repeat(1025));

  await writeOnFullDisk(store, 'key', 'x'.repeat(1024));
  store.simulateRestart();

  expect(await store.getItem('key')).toBeNull();
});

it('persists a rejected write with the next successful one', async () => {
  const store = new FakeKeyValueStore();
  await writeOnFullDisk(store, 'rejected', 'value');

  await store.setItem('other', 'value');
  store.simulateRestart();

  expect(await store.getItem('rejected')).toBe('value');
});

it('discards a rejected write at a restart', async () => {
  const store = new FakeKeyValueStore();
  await writeOnFullDisk(store, 'rejected', 'value');

  store.simulateRestart();

  expect(await store.getAllKeys()).toEqual([]);
});
