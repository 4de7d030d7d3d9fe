import { colors, mapColors } from '../styles/theme.js';

export const MARK_LABELS = {
  pee: { name: 'Pee', icon: 'water', color: mapColors.pee },
  poo: { name: 'Poo', icon: 'emoticon-poop', color: mapColors.poo },
  water: { name: 'Water', icon: 'cup-water', color: mapColors.water },
};

/** The entries of a walk's timeline; the map's markers use the same icons. */
export const TIMELINE_LABELS = {
  ...MARK_LABELS,
  start: { name: 'Walk started', icon: 'flag-variant', color: colors.primary },
  end: { name: 'Walk ended', icon: 'flag-checkered', color: colors.textPrimary },
  gap: { name: 'No GPS', icon: 'map-marker-off', color: mapColors.stale },
};
