/** In a browser the library's heading neither answers nor fails. */
import type { WatchCompass } from './types';

export const watchCompass: WatchCompass = (report) => {
  report({ failure: 'noSensor' });
  return () => {};
};
