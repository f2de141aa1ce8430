/** Everything is stored in metric and converted here, on its way to the screen. */
import { roundTo } from '../util/numbers';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];
export type WindUnit = keyof typeof SPEED_UNITS;

/** How this user reads quantities and the clock. */
export interface Display {
  units: UnitSystem;
  windUnit: WindUnit;
  clock24: boolean;
}

export interface Unit {
  label: string;
  /** One of this unit, in the stored unit. */
  metric: number;
  spellings: RegExp;
}

export const SPEED_UNITS = {
  kmh: { label: 'km/h', metric: 1, spellings: /^(?:km\/h|kmh|kph)$/ },
  mph: { label: 'mph', metric: 1.609344, spellings: /^mph$/ },
  ms: { label: 'm/s', metric: 3.6, spellings: /^m\/s$/ },
  kn: { label: 'kn', metric: 1.852, spellings: /^(?:kn|kts?|knots?)$/ },
} satisfies Record<string, Unit>;

export const LENGTH_UNITS = {
  m: { label: 'm', metric: 1, spellings: /^(m|meters?|metres?)$/ },
  yd: { label: 'yd', metric: 0.9144, spellings: /^(yds?|yards?)$/ },
  ft: { label: 'ft', metric: 0.3048, spellings: /^(ft|feet|foot)$/ },
} satisfies Record<string, Unit>;

export const DASH = '–';
const MILE_M = 1609.344;
const INHG_HPA = 33.8639;
const INCH_MM = 25.4;

const isImperial = ({ units }: Display) => units === 'imperial';
const withMinus = (text: string | number) => String(text).replace('-', '−');

export const lengthUnit = (display: Display) => LENGTH_UNITS[isImperial(display) ? 'yd' : 'm'];

export const longUnit = (display: Display) =>
  isImperial(display) ? { label: 'mi', metric: MILE_M } : { label: 'km', metric: 1000 };

export const speedLabel = ({ windUnit }: Display) => SPEED_UNITS[windUnit].label;

export const speedIn = (kmh: number, { windUnit }: Display, decimals: number) =>
  roundTo(kmh / SPEED_UNITS[windUnit].metric, decimals);

export function lengthText(metres: number, display: Display): string {
  const unit = lengthUnit(display);
  return `${roundTo(metres / unit.metric, metres < 10 ? 1 : 0)} ${unit.label}`;
}

export function distanceText(metres: number | null, display: Display): string {
  if (metres === null) return DASH;
  const unit = longUnit(display);
  const long = metres / unit.metric;
  return long < 1
    ? lengthText(metres, display)
    : `${roundTo(long, long < 10 ? 2 : 0)} ${unit.label}`;
}

export function temperatureText(celsius: number | null, display: Display): string {
  if (celsius === null) return DASH;
  return isImperial(display)
    ? `${withMinus(roundTo(celsius * 1.8 + 32, 0))} °F`
    : `${withMinus(roundTo(celsius, 0))} °C`;
}

/** A difference scales, but takes no offset of 32. */
export function againstNormalText(differenceC: number, display: Display): string {
  const size = roundTo(Math.abs(differenceC) * (isImperial(display) ? 1.8 : 1), 0);
  if (size === 0) return 'near normal';
  return `${size} ${isImperial(display) ? '°F' : '°C'} ${differenceC < 0 ? 'below' : 'above'} normal`;
}

export function pressureText(hpa: number | null, display: Display): string {
  if (hpa === null) return DASH;
  return isImperial(display) ? `${(hpa / INHG_HPA).toFixed(2)} inHg` : `${hpa.toFixed(1)} hPa`;
}

export function pressureChangeText(hpa: number, display: Display): string {
  const size = pressureText(Math.abs(hpa), display);
  return /[1-9]/.test(size) ? `${hpa < 0 ? '−' : '+'}${size}` : size;
}

/** An amount too small to show reads "<0.01 in", because "0 in" would say dry. */
function depthText(amount: number, decimals: number, label: string): string {
  const shown = roundTo(amount, decimals);
  return `${shown === 0 && amount > 0 ? `<${10 ** -decimals}` : shown} ${label}`;
}

export function rainText(mm: number | null, display: Display): string {
  if (mm === null) return DASH;
  return isImperial(display) ? depthText(mm / INCH_MM, 2, 'in') : depthText(mm, 1, 'mm');
}

export function snowText(cm: number | null, display: Display): string {
  if (cm === null) return DASH;
  return isImperial(display) ? depthText((cm * 10) / INCH_MM, 1, 'in') : depthText(cm, 1, 'cm');
}

export const percentText = (percent: number | null) =>
  percent === null ? DASH : `${Math.round(percent)}%`;
