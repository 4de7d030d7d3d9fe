import { subscribeToPets } from '../api/pets.js';
import { useCurrentUser } from '../context/CurrentUserContext.js';
import { useSubscription } from './useSubscription.js';

export const useOwnPets = () => useSubscription(subscribeToPets, { ownerId: useCurrentUser().id });
