import { create } from 'zustand';
import { useSession } from './session';

/** What the user has changed in the report form. All else follows today's date and the devices. */
export const useReportDraft = create(() => ({}));

useSession.subscribe(({ epoch }, before) => {
  if (epoch !== before.epoch) useReportDraft.setState({}, true);
});
