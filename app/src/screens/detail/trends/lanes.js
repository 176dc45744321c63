import { valueScale } from './axes';
import { MEASURES } from './columns';
import { LANE_HEIGHTS, LANE_TITLE_HEIGHT } from './layout';

/** Room above and below the scale, for the thickness of a line on its very edge. */
export const LANE_INSET = 3;

/** Each measure's scale and place. `ceilings` are the metric values to draw a line at, by quantity. */
export function lanesOf(summary, ceilings, toDisplay) {
  let endY = 0;
  return MEASURES.map(({ quantity, average }) => {
    const figures = summary[average];
    const ceiling = ceilings[quantity] ?? null;
    const shown = (value) => toDisplay(value, quantity);
    const scale = valueScale(shown(figures.min), shown(figures.max), shown(ceiling ?? 0));
    const height = LANE_HEIGHTS[quantity];
    const yOf = (value) =>
      LANE_INSET + ((height - 2 * LANE_INSET) * (scale.top - value)) / (scale.top - scale.bottom);
    endY += LANE_TITLE_HEIGHT + height;
    return { quantity, figures, ceiling, scale, height, topY: endY - height, shown, yOf };
  });
}
