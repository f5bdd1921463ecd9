import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { clearInitialURL } from 'expo-linking';
import { getSharedPayloads } from 'expo-sharing';

import { fileInbox } from './fileInbox';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ clearInitialURL: jest.fn() }));
jest.mock('expo-sharing', () => ({ getSharedPayloads: jest.fn() }));

function put(...path) {
  const file = new File(...path);
  file.create({ intermediates: true, overwrite: true });
  file.write('<gpx/>');
  return file;
}

it('opens the picker on every type of file', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await fileInbox.pick()).toBeNull();
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*' });
});

it('gives a picked file its own name and its size', async () => {
  const assets = [{ uri: put(Paths.cache, '1F2E.tmp').uri, name: 'tour.gpx' }];
  getDocumentAsync.mockResolvedValue({ canceled: false, assets });

  expect(await fileInbox.pick()).toMatchObject({ name: 'tour.gpx', sizeBytes: 6 });
});

it('deletes the Inbox copy on release', async () => {
  const copy = put(Paths.document, 'Inbox', 'tour.gpx');

  (await fileInbox.open(copy.uri)).release();

  expect(copy.exists).toBe(false);
});

it('never deletes any other file that a link names', async () => {
  const original = put(Paths.document, 'tour.gpx');

  expect((await fileInbox.open(original.uri)).release).toBeUndefined();
});

it('forgets the launch link once its file is opened', async () => {
  await fileInbox.open(put(Paths.cache, 'tour.gpx').uri);

  expect(clearInitialURL).toHaveBeenCalled();
});

it('fetches the file behind Android’s Share', async () => {
  getSharedPayloads.mockReturnValue([{ value: put(Paths.cache, 'shared.kml').uri }]);

  const file = await fileInbox.open('waybead://expo-sharing');

  expect(await file.read()).toHaveLength(6);
});

it('lists only the route files in Documents', async () => {
  put(Paths.document, 'tour.gpx');
  put(Paths.document, 'photo.jpg');

  expect(await fileInbox.listTransferred()).toMatchObject([{ name: 'tour.gpx' }]);
});
