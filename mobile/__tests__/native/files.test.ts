import * as fileSystem from '@dr.pogodin/react-native-fs';

import { fileService } from '../../src/native/files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  downloadFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readDir: jest.fn(),
  stopDownload: jest.fn(),
  unlink: jest.fn(),
}));

const library = jest.mocked(fileSystem);
const pendingForever = new Promise(() => {});

function download(signal = new AbortController().signal) {
  const url = 'https://guide.example.org/assets/a.jpg';
  return fileService.downloadFile({ url, path: 'a.jpg', signal, onProgress: jest.fn() });
}

beforeEach(() => jest.resetAllMocks());

it.each([404, 500])('rejects a download that the library resolves with status %i', async status => {
  library.downloadFile.mockReturnValue({ promise: Promise.resolve({ statusCode: status }) });

  await expect(download()).rejects.toThrow(`status ${status}`);
});

it('rejects an interrupted download that the library leaves pending', async () => {
  library.downloadFile.mockImplementation(({ resumable }) => {
    setImmediate(resumable);
    return { promise: pendingForever };
  });

  await expect(download()).rejects.toThrow('interrupted');
});

it('stops the native job of an aborted download', async () => {
  const controller = new AbortController();
  library.downloadFile.mockImplementation(() => {
    setImmediate(() => controller.abort());
    return { jobId: 7, promise: pendingForever };
  });

  await expect(download(controller.signal)).rejects.toThrow('aborted');

  expect(library.stopDownload).toHaveBeenCalledWith(7);
});

it('starts no download with a signal that is already aborted', async () => {
  await expect(download(AbortSignal.abort())).rejects.toThrow('aborted');

  expect(library.downloadFile).not.toHaveBeenCalled();
});

it('deletes an existing destination when it moves a file', async () => {
  library.exists.mockResolvedValue(true);

  await fileService.moveFile('a.part', 'a.jpg');

  expect(library.unlink).toHaveBeenCalledWith('/documents/offline/files/a.jpg');
});

it('does not unlink a missing file', async () => {
  library.exists.mockResolvedValue(false);

  await fileService.deleteFile('a.jpg');

  expect(library.unlink).not.toHaveBeenCalled();
});

it('lists a nested file by its relative path', async () => {
  library.readDir
    .mockResolvedValueOnce([{ name: 'glyphs', isDirectory: () => true }])
    .mockResolvedValueOnce([{ name: '0-255.pbf', size: 9, isDirectory: () => false }]);

  expect(await fileService.listFiles()).toEqual([{ path: 'glyphs/0-255.pbf', sizeBytes: 9 }]);
});
