import { formatPetNames } from '../../functions/domain/petNames.js';
import { formatDay } from './dateFormat.js';
import { SERVICE_LABELS } from './labels.js';

/** "Dog walk · Thu, Jan 7 · Biscuit" */
export const formatBookingSubject = ({ kind, start, timeZone, pets }) =>
  [SERVICE_LABELS[kind].name, formatDay(start, timeZone), formatPetNames(pets)].join(' · ');
