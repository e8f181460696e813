import type { MediaFiles } from '@/adapters/mediaCapture';

import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';

const FILE_SCHEME = 'file://';

function resolvePath(path: string): string {
  return `${DocumentDirectoryPath}/media/${path}`;
}

function getUri(path: string): string {
  return FILE_SCHEME + resolvePath(path);
}

/** react-native-fs strips the scheme but does not decode, so it would miss "Gate%202.mov". */
function convertUriToPath(uri: string): string {
  return uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;
}

export const nativeMediaFiles: MediaFiles = {
  async appendToForm(form, fieldName, path, mime) {
    form.append(fieldName, { name: path.split('/').at(-1), type: mime, uri: getUri(path) });
  },
  async deletePath(path) {
    if (await exists(resolvePath(path))) {
      await unlink(resolvePath(path));
    }
  },
  getUri,
  hasFile: (path) => exists(resolvePath(path)),
  async importFile(uri, path) {
    const destination = resolvePath(path);
    // Evidence stays out of the guard's personal iCloud backup.
    await mkdir(destination.slice(0, destination.lastIndexOf('/')), {
      NSURLIsExcludedFromBackupKey: true,
    });
    await moveFile(convertUriToPath(uri), destination);
    return (await stat(destination)).size;
  },
  async listPaths(directory) {
    const names = (await exists(resolvePath(directory)))
      ? await readdir(resolvePath(directory))
      : [];
    return names.map((name) => `${directory}/${name}`);
  },
};
