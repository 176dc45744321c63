const RUN_ABOVE_MPS = 0.1;
const PRODUCING_FROM_PERCENT = 5;

/** What a belt is doing, from one reading or from a minute's averages. */
export function beltState({ speedMps, flowTph, capacityTph }) {
  if (speedMps <= RUN_ABOVE_MPS) return 'stopped';
  return flowTph * 100 < capacityTph * PRODUCING_FROM_PERCENT ? 'empty' : 'producing';
}

/** The flow that a load and a speed amount to: kg/m × m/s is kg/s, and 1 kg/s is 3.6 t/h. */
export const flowOf = ({ loadKgPerM, speedMps }) => loadKgPerM * speedMps * 3.6;
