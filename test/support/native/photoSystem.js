// Models expo-file-system, expo-image-picker and expo-image-manipulator, as their native sources behave.
import { posix } from 'node:path';

const createCodedError = (code) => Object.assign(new Error(code), { code });

export const photoSystem = {
  reset() {
    Object.assign(this, {
      files: new Map(),
      isCameraGranted: true,
      launchErrorCode: null,
      selection: null,
      unreleasedCount: 0,
    });
  },
};

class Entry {
  constructor(...parts) {
    this.uri = posix.join(...parts.map((part) => part.uri ?? part));
    this.name = posix.basename(this.uri);
  }

  listFileUris() {
    return [...photoSystem.files.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
  }

  get exists() {
    return this.listFileUris().length > 0;
  }

  assertExists() {
    if (!this.exists) throw new Error(`uri=${this.uri} does not exist`);
  }

  delete() {
    this.assertExists();
    this.listFileUris().forEach((uri) => photoSystem.files.delete(uri));
  }
}

class Directory extends Entry {
  list() {
    this.assertExists();
    const names = this.listFileUris().map((uri) => posix.relative(this.uri, uri).split('/')[0]);
    return [...new Set(names)].map((name) => new Directory(this, name));
  }
}

class File extends Entry {
  create({ intermediates, overwrite } = {}) {
    if (!intermediates) new Directory(posix.dirname(this.uri)).assertExists();
    if (this.exists && !overwrite) throw createCodedError('ERR_UNABLE_TO_CREATE');
    photoSystem.files.set(this.uri, '');
  }

  write(content) {
    new Directory(posix.dirname(this.uri)).assertExists();
    photoSystem.files.set(this.uri, content);
  }

  async bytes() {
    this.assertExists();
    return new Uint8Array(Buffer.from(photoSystem.files.get(this.uri)));
  }

  async text() {
    return Buffer.from(await this.bytes()).toString();
  }
}

export const fileSystemModule = { Directory, File, Paths: { cache: new Directory('/cache') } };

// An image is copied to the cache. Android returns any other file by its own URI, with a null type.
async function launchPicker() {
  const { launchErrorCode, selection } = photoSystem;
  if (launchErrorCode) throw createCodedError(launchErrorCode);
  if (!selection) return { canceled: true, assets: null };
  const { bytes, type = 'image', ...asset } = selection;
  const uri = type ? '/cache/ImagePicker/picked' : '/documents/original';
  photoSystem.files.set(uri, bytes);
  return { canceled: false, assets: [{ ...asset, type, uri }] };
}

export const imagePickerModule = {
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: photoSystem.isCameraGranted })),
  launchCameraAsync: jest.fn(launchPicker),
  launchImageLibraryAsync: launchPicker,
};

function createSharedObject(members) {
  photoSystem.unreleasedCount += 1;
  return { ...members, release: () => (photoSystem.unreleasedCount -= 1) };
}

// The saved "image" is its size as text. A file that cannot be decoded fails only in `renderAsync`.
function manipulate() {
  let { width, height } = photoSystem.selection;
  async function saveAsync({ base64 }) {
    const uri = '/cache/ImageManipulator/saved';
    photoSystem.files.set(uri, `${width}x${height}`);
    return { uri, base64: base64 ? btoa(`${width}x${height}`) : null };
  }
  return createSharedObject({
    resize(size) {
      const scale = size.width ? size.width / width : size.height / height;
      [width, height] = [width * scale, height * scale];
    },
    async renderAsync() {
      if (width <= 0) throw createCodedError('ERR_IMAGE_LOADING_FAILED');
      return createSharedObject({ saveAsync });
    },
  });
}

export const imageManipulatorModule = {
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
};
