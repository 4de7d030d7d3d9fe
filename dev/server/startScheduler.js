import * as definitions from '../../functions/definitions.js';

const INTERVAL_MS = 60_000;

/** Runs the scheduled functions, which the emulator never fires. */
export function startScheduler(context) {
  const schedules = Object.values(definitions).filter(({ kind }) => kind === 'schedule');
  setInterval(() => schedules.forEach(({ run }) => run(context).catch(console.error)), INTERVAL_MS);
}
