/** The device services that screens may use directly. */
export {
  copyText,
  deviceOffsetMin,
  newId,
  openSystemSettings,
  hapticTick,
} from '@/platform/device';
export { askForLocation, currentFix } from '@/platform/position';
export { ownTextScale, applySystemColors } from '@/platform/appearance';
