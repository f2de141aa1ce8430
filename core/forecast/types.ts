/** The contract between the app and whatever supplies its weather. */

export interface HourRow {
  time: string;
  windFromDeg: number | null;
  windSpeedKmh: number;
  gustKmh: number | null;
  pressureHpa: number | null;
  tempC: number | null;
  precipMm: number | null;
  snowCm: number | null;
  cloudPct: number | null;
  visibilityM: number | null;
}

export type Readings = Omit<HourRow, 'time'>;

export interface DayRow {
  date: string;
  tempNormalC: number | null;
}

export interface AlertRow {
  id: string;
  title: string;
  severity: string;
  /** Null when it is in force already. */
  start: string | null;
  /** Null when it holds until further notice. */
  end: string | null;
}

export interface Forecast {
  hours: HourRow[];
  days: DayRow[];
  alerts: AlertRow[];
}

export interface ForecastSource {
  /** Recorded with the cache, so that one source's data never passes for another's. */
  id: string;
  /** Rejects with a `ForecastError`. The app checks and cleans the answer, whatever the source. */
  getForecast(lat: number, lon: number): Promise<Forecast>;
}

export const SAMPLE_SOURCE_ID = 'sample';
export const SAMPLE_LABEL = 'Sample data, not a forecast';
export const NO_FORECAST = 'No forecast yet—connect to load';
