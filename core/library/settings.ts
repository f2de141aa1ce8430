/** The user's preferences. Only those that the user has set are stored. */
import { isBoolean, isString, oneOf, type Validator } from '../util/validators';
import {
  SPEED_UNITS,
  UNIT_SYSTEMS,
  type Display,
  type UnitSystem,
  type WindUnit,
} from '../text/units';

export interface Settings {
  firstRunDone?: boolean;
  units?: UnitSystem;
  /** Absent: the wind follows `units`. */
  windUnit?: WindUnit;
  redMode?: boolean;
  /** "ask" after a change of iCloud account, until the user answers. */
  sync?: 'off' | 'on' | 'ask';
  /** Marks the iCloud account that this device last synced with. */
  syncAccount?: string;
  widgetStandId?: string;
  /** The end of premium that the user has already been told of. */
  premiumEndNoticeFor?: string;
}

export const SETTING_VALIDATORS: Record<string, Validator> = {
  firstRunDone: isBoolean,
  units: oneOf(UNIT_SYSTEMS),
  windUnit: oneOf(Object.keys(SPEED_UNITS)),
  redMode: isBoolean,
  sync: oneOf(['off', 'on', 'ask']),
  syncAccount: isString,
  widgetStandId: isString,
  premiumEndNoticeFor: isString,
} satisfies Record<keyof Settings, Validator>;

export type RegionDefaults = Pick<Display, 'units' | 'clock24'>;

export function displayFor(settings: Settings, region: RegionDefaults): Display {
  const units = settings.units ?? region.units;
  const windUnit = settings.windUnit ?? (units === 'imperial' ? 'mph' : 'kmh');
  return { units, windUnit, clock24: region.clock24 };
}
