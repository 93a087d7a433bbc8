import { beforeEach, expect, it, vi } from 'vitest';

import { createNativeFiles } from '../files';

const { textsByUri, getDocumentAsync, shareAsync } = vi.hoisted(() => ({
  textsByUri: new Map<string, string>(),
  getDocumentAsync: vi.fn(),
  shareAsync: vi.fn<(uri: string) => unknown>(),
}));
vi.mock('expo-document-picker', () => ({ getDocumentAsync }));
vi.mock('expo-sharing', () => ({ shareAsync }));
vi.mock('expo-file-system', () => {
  class FakeEntry {
    uri: string;
    exists = true;
    create = vi.fn();

    constructor(...segments: string[]) {
      this.uri = segments.join('/');
    }

    get size() {
      return textsByUri.get(this.uri)?.length;
    }

    async write(text: string) {
      await Promise.resolve();
      textsByUri.set(this.uri, text);
    }

    delete() {
      for (const uri of textsByUri.keys()) if (uri.startsWith(this.uri)) textsByUri.delete(uri);
    }
  }
  return { Directory: FakeEntry, File: FakeEntry, Paths: { cache: 'cache' } };
});

const EXPORT_FILE = { name: 'payroll.csv', mimeType: 'text/csv', text: 'a,b' };

beforeEach(() => {
  textsByUri.clear();
});

it('returns null if the user cancels the picker', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await createNativeFiles().pickFile(['text/csv'])).toBeNull();
});

it('measures a picked file whose size the picker omits', async () => {
  textsByUri.set('cache/DocumentPicker/1', 'a,b');
  getDocumentAsync.mockResolvedValue({
    assets: [{ name: 'a.csv', uri: 'cache/DocumentPicker/1' }],
  });

  const file = await createNativeFiles().pickFile(['text/csv']);

  expect(file).toMatchObject({ name: 'a.csv', sizeBytes: 3 });
});

it('finishes writing a file before sharing it', async () => {
  shareAsync.mockImplementation((uri) => textsByUri.get(uri));

  await createNativeFiles().shareFile(EXPORT_FILE);

  expect(shareAsync).toHaveLastReturnedWith('a,b');
});

it('replaces path separators in a file name', async () => {
  await createNativeFiles().shareFile({ ...EXPORT_FILE, name: '../Ellis c/o Shah.csv' });

  expect([...textsByUri.keys()]).toEqual(['cache/exports/..-Ellis c-o Shah.csv']);
});

it('deletes only picked and shared files', async () => {
  textsByUri.set('cache/DocumentPicker/1', 'picked').set('cache/font.ttf', 'font');
  await createNativeFiles().shareFile(EXPORT_FILE);

  await createNativeFiles().deleteTemporaryFiles();

  expect([...textsByUri.keys()]).toEqual(['cache/font.ttf']);
});
