/** Why a forecast did not load, in a hunter's words, and when to try again. */
import { MINUTE } from '../time/zone';

const CAUSES = {
  unreachable: 'No connection to the weather service.',
  slow: 'The weather service took too long to answer.',
  down: 'The weather service is down or busy.',
  refused: 'The weather service would not give a forecast.',
  notAForecast: 'What came back was not a forecast. On Wi-Fi, you may have to sign in.',
  tooLarge: 'The forecast that came was too large to use.',
  unreadable: 'The forecast that came could not be read.',
  notCurrent: 'The forecast that came is not for today. Check the date on your phone.',
  unknown: 'The forecast could not be loaded.',
};

export class ForecastError extends Error {
  /** For whoever runs the source, such as the field at fault. */
  detail: string | null;

  constructor(cause: keyof typeof CAUSES, detail: string | null = null) {
    super(CAUSES[cause]);
    this.detail = detail;
  }
}

export const asForecastError = (error: unknown) =>
  error instanceof ForecastError
    ? error
    : new ForecastError('unknown', error instanceof Error ? error.message : null);

const LONGEST_WAIT = 15 * MINUTE;

/** A minute after the first failure in a row, and twice as long after each further one. */
export const retryDelay = (failures: number) =>
  Math.min(MINUTE * 2 ** (failures - 1), LONGEST_WAIT);
