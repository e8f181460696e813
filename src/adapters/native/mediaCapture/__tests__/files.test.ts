import * as fs from '@dr.pogodin/react-native-fs';

import { nativeMediaFiles } from '../files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readdir: jest.fn(),
  stat: jest.fn(async () => ({ size: 1234 })),
  unlink: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
});

it('moves a percent-encoded file into Documents and returns its size', async () => {
  const sizeBytes = await nativeMediaFiles.importFile('file:///tmp/Gate%202.mov', 'guard/a.mov');

  expect(fs.moveFile).toHaveBeenCalledWith('/tmp/Gate 2.mov', '/documents/media/guard/a.mov');
  expect(sizeBytes).toBe(1234);
});

it('appends a file to a form by its URI', async () => {
  const form = { append: jest.fn() };

  await nativeMediaFiles.appendToForm(form, 'file', 'guard/a.mp4', 'video/mp4');

  expect(form.append).toHaveBeenCalledWith('file', {
    name: 'a.mp4',
    type: 'video/mp4',
    uri: 'file:///documents/media/guard/a.mp4',
  });
});

it('lists relative paths', async () => {
  fs.exists.mockResolvedValue(true);
  fs.readdir.mockResolvedValue(['a.mp4']);

  expect(await nativeMediaFiles.listPaths('guard')).toEqual(['guard/a.mp4']);
});

it('does not unlink a missing path', async () => {
  fs.exists.mockResolvedValue(false);

  await nativeMediaFiles.deletePath('guard/a.mp4');

  expect(fs.unlink).not.toHaveBeenCalled();
});
