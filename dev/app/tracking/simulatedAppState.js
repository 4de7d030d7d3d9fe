import { createStore } from 'zustand/vanilla';
import { showPrompt } from '../PromptHost.js';
import SettingsPrompt from './SettingsPrompt.js';

const store = createStore(() => ({ isHidden: document.hidden, isInSettings: false }));
document.addEventListener('visibilitychange', () => store.setState({ isHidden: document.hidden }));

const isActive = () => !store.getState().isHidden && !store.getState().isInSettings;

/**
 * A hidden tab stands in for a locked phone.
 * @type {import('../../../src/platform/appState.js').AppStateService}
 */
export const simulatedAppState = {
  isActive,
  subscribe: (listener) => store.subscribe(() => listener(isActive())),
};

export async function openSimulatedSettings() {
  store.setState({ isInSettings: true });
  await showPrompt(SettingsPrompt);
  store.setState({ isInSettings: false });
}
