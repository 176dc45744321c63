import { useTheme } from 'react-native-paper';

const DARK_THEME_WHITE = 0.38;

const lightened = (colour) =>
  colour.replace(/[0-9a-f]{2}/gi, (channel) => {
    const value = parseInt(channel, 16);
    return Math.round(value + (255 - value) * DARK_THEME_WHITE).toString(16);
  });

/** A shift's saved colour as `#RRGGBB` that stands out in this theme. Unscheduled has none: grey. */
export function useShiftColour() {
  const { dark, tones } = useTheme();
  return (colour) => (colour && dark ? lightened(colour) : (colour ?? tones.muted.main));
}
