/** Which time a report counts towards a date. */
export function basisOf({ type, grouping }) {
  if (type === 'shift') {
    return 'Whole shifts, each on the date that it started. Unscheduled time goes by calendar date.';
  }
  const days = 'Calendar days, cut at plant midnight.';
  return grouping === 'shift' ? `${days} A night shift is split between its two dates.` : days;
}
