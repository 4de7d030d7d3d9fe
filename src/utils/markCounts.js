import { MARK_TYPES } from '../../functions/domain/route/walkEvents.js';
import { MARK_LABELS } from './walkLabels.js';

/** Returns `{ type, name, icon, color, count }` for each type of mark. */
export const countMarks = (events) =>
  MARK_TYPES.map((type) => ({
    ...MARK_LABELS[type],
    type,
    count: events.filter((event) => event.type === type).length,
  }));
