/** Minutes as hours and minutes, which keeps a column narrow: `7:05`, `2208:00`. */
export const hoursAndMinutes = (minutes) =>
  `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
