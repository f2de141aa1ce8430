/** The device services that screens may use directly. */
export {
  copyText,
  deviceOffsetMin,
  newId,
  openAlarmSettings,
  openSystemSettings,
  tick,
} from '@/platform/device';
export { askForLocation, currentFix } from '@/platform/position';
export { ownTextScale, paintSurface } from '@/platform/surface';
