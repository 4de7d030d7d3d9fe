import { getEndpointUrl } from '../../functions/domain/functionNames.js';
import { useServices } from '../context/ServicesContext.js';

/** Resolves a stored `photoUrl`, which is a path under the `serveImage` function. */
export function usePhotoUri(photoUrl) {
  const { backend } = useServices();
  return photoUrl ? `${getEndpointUrl(backend.functionsUrl, 'serveImage')}/${photoUrl}` : null;
}
