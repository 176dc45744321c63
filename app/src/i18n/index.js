import { account } from './account';
import { common } from './common';
import { dashboard } from './dashboard';
import { deviceForm } from './deviceForm';

/** Every string of the app, by feature. A string with blanks to fill is a function. */
export const t = {
  account,
  common,
  dashboard,
  deviceForm,
};
