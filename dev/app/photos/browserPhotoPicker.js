import { doc, getDocFromCache, getFirestore } from 'firebase/firestore';
import { DomainError } from '../../../functions/domain/errors.js';
import { useSessionStore } from '../../../src/context/sessionStore.js';
import { createPhotoPicker } from '../../../src/platform/photoPicker.js';
import { showToast } from '../../../src/utils/toasts.js';
import { drawPet } from '../../pictures/pets.js';
import { drawPortrait, drawSelfie } from '../../pictures/portraits.js';
import { drawSpecimenId } from '../../pictures/specimenId.js';
import { showPrompt } from '../PromptHost.js';
import CameraPrompt from './CameraPrompt.js';

const SAMPLE_FILTERS = { sharp: 'none', dark: 'brightness(0.2)', blurred: 'blur(9px)' };
const SAMPLE_DRAWINGS = {
  identity: { back: drawSpecimenId, front: drawSelfie },
  public: { back: (name) => drawPet({ name, species: 'dog' }), front: drawPortrait },
};

// expo-file-system does not run in a browser, where a picked file is a blob URL.
const filePicker = createPhotoPicker((uri) => ({
  bytes: async () => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  delete: () => URL.revokeObjectURL(uri),
}));

async function renderSample({ purpose, cameraType }, filter) {
  const user = await getDocFromCache(doc(getFirestore(), 'users', useSessionStore.getState().authUser.id));
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(SAMPLE_DRAWINGS[purpose][cameraType](user.get('displayName')))}`;
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), {
    width: image.width,
    height: image.height,
  });
  const context = canvas.getContext('2d');
  // The first pass fills the border that a blur leaves translucent.
  context.drawImage(image, 0, 0);
  context.filter = filter;
  context.drawImage(image, 0, 0);
  return canvas.toDataURL('image/jpeg');
}

/** The real PhotoPicker behind a simulated camera, so that nobody needs their own ID to try the app. */
export const browserPhotoPicker = {
  async pickPhoto(request) {
    const choice = request.source === 'camera' ? await showPrompt(CameraPrompt) : 'file';
    if (choice === 'denied')
      throw new DomainError('camera-denied', 'The simulated camera permission was denied');
    if (choice === 'file') return filePicker.pickPhoto(request);
    return choice && renderSample(request, SAMPLE_FILTERS[choice]);
  },
  openSettings: async () => showToast('On a phone, this opens the app’s page in Settings.'),
};
