import { useState } from 'react';
import { fitCamera, projectPosition } from '../../../utils/mapCamera.js';

const FOLLOW_VIEW = { mode: 'follow', zoom: 16.2 };
const OVERVIEW = { mode: 'overview' };

function getCamera(view, route, viewport) {
  if (!route.lastVertex || !viewport) return null;
  if (view.mode === 'follow') return { ...projectPosition(route.lastVertex), zoom: view.zoom };
  return view.mode === 'overview' ? fitCamera(route.bounds, viewport) : view.camera;
}

/** `mode` is 'follow' (the latest point), 'overview' (the whole route) or, after a gesture, 'manual'. */
export function useMapCamera({ route, viewport, isEnded }) {
  const [chosenView, setChosenView] = useState(FOLLOW_VIEW);
  const view = isEnded && chosenView.mode === 'follow' ? OVERVIEW : chosenView;
  return {
    mode: view.mode,
    camera: getCamera(view, route, viewport),
    /** `update` receives the previous manual camera, or undefined when a gesture takes over. */
    moveCamera: (update) => setChosenView(({ camera }) => ({ mode: 'manual', camera: update(camera) })),
    /** Keeps a zoom that the user chose; a second press restores the default. */
    followPosition: () => setChosenView({ ...FOLLOW_VIEW, zoom: view.camera?.zoom ?? FOLLOW_VIEW.zoom }),
    showWholeRoute: () => setChosenView(OVERVIEW),
  };
}
