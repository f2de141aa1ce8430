/** In a browser the library's heading neither answers nor fails. */
import type { CompassState, ScreenRotation, Watch } from './types';

export const watchCompass: Watch<CompassState> = (report) => {
  report({ failure: 'noSensor' });
  return () => {};
};

export const watchRotation: Watch<ScreenRotation> = (report) => {
  report(0);
  return () => {};
};
