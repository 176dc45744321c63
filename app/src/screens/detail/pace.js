const LEVEL_WITHIN_PERCENT = 3;
// A percentage of the first few minutes, or of a shift that usually stands idle, is noise.
const COMPARE_AFTER_MINUTES = 15;

/** `{ verdict: ahead | level | behind, percent }` against the usual tonnes by now, or null. */
export function paceAgainstUsual({ tonnes, gapTonnes, elapsedMinutes, usual }) {
  const usualT = Number(usual?.tonnesByNow ?? 0);
  if (usualT === 0 || elapsedMinutes < COMPARE_AFTER_MINUTES) return null;
  const change = Math.round((100 * (tonnes - gapTonnes - usualT)) / usualT);
  const percent = Math.abs(change);
  if (percent < LEVEL_WITHIN_PERCENT) return { verdict: 'level', percent };
  return { verdict: change > 0 ? 'ahead' : 'behind', percent };
}
