/** The user's preferences. Only those that the user has set are stored. */
import { isFlag, isText, oneOf, type Guard } from './guards';
import { SPEED_UNITS, UNIT_SYSTEMS, type Display, type UnitSystem, type WindUnit } from './units';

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
}

export const SETTING_GUARDS: Record<string, Guard> = {
  firstRunDone: isFlag,
  units: oneOf(UNIT_SYSTEMS),
  windUnit: oneOf(Object.keys(SPEED_UNITS)),
  redMode: isFlag,
  sync: oneOf(['off', 'on', 'ask']),
  syncAccount: isText,
  widgetStandId: isText,
} satisfies Record<keyof Settings, Guard>;

export type RegionDefaults = Pick<Display, 'units' | 'clock24'>;

export function displayFor(settings: Settings, region: RegionDefaults): Display {
  const units = settings.units ?? region.units;
  const windUnit = settings.windUnit ?? (units === 'imperial' ? 'mph' : 'kmh');
  return { units, windUnit, clock24: region.clock24 };
}
