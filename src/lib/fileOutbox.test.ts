import { Directory, File, Paths } from 'expo-file-system';
import * as MailComposer from 'expo-mail-composer';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { fileOutbox } from './fileOutbox';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-mail-composer', () => ({ isAvailableAsync: jest.fn(), composeAsync: jest.fn() }));

const gpx = { title: 'River walk', baseName: 'River-walk', text: '<gpx/>' };
const folderPicker = jest.spyOn(Directory, 'pickDirectoryAsync');

it('attaches the GPX to a mail', async () => {
  MailComposer.isAvailableAsync.mockResolvedValue(true);

  await fileOutbox.mail(gpx);

  const [uri] = MailComposer.composeAsync.mock.calls[0][0].attachments;
  expect(await new File(uri).text()).toBe('<gpx/>');
});

it('opens the share sheet when there is no mail account', async () => {
  MailComposer.isAvailableAsync.mockResolvedValue(false);

  await fileOutbox.mail(gpx);

  expect(shareAsync.mock.calls[0][0]).toMatch(/River-walk\.gpx$/);
});

it('never overwrites a file in the chosen folder', async () => {
  folderPicker.mockResolvedValue(Paths.document);
  await fileOutbox.saveToFolder(gpx);

  expect(await fileOutbox.saveToFolder(gpx)).toBe('River-walk-2.gpx');
});

it('takes a closed folder picker for no failure', async () => {
  folderPicker.mockRejectedValue(new Error('The file picker was cancelled by the user'));

  expect(await fileOutbox.saveToFolder(gpx)).toBeNull();
});

it('offers a copy for Finder on iOS only', () => {
  expect(fileOutbox.saveForComputer !== null).toBe(Platform.OS === 'ios');
});
