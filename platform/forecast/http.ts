/** A forecast over HTTP. It knows no vendor, and sends only the spot, rounded to about a kilometre. */
import axios, { isAxiosError } from 'axios';
import { ForecastError } from '@/core/forecast/failure';
import type { Forecast, ForecastSource } from '@/core/forecast/types';
import { parseJson } from '@/core/util/validators';
import { roundTo } from '@/core/util/numbers';

const TIMEOUT_MS = 10_000;
const LARGEST_REPLY_BYTES = 2 * 1024 * 1024;
const TOO_MANY_REQUESTS = 429;

const tooLarge = () => new ForecastError('tooLarge', 'over 2 MB');

const worthRetrying = (error: unknown) =>
  isAxiosError(error) && (!error.response || error.response.status >= 500);

function causeOf(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  const status = error.response?.status;
  if (status) {
    const passing = status >= 500 || status === TOO_MANY_REQUESTS;
    return new ForecastError(passing ? 'down' : 'refused', `code ${status}`);
  }
  const slow = error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
  return new ForecastError(slow ? 'slow' : 'unreachable');
}

export function httpSource(url: string, timeout = TIMEOUT_MS): ForecastSource {
  async function download(lat: number, lon: number): Promise<string> {
    // Only the Node adapter of axios enforces `maxContentLength`, so the size is watched here.
    const stop = new AbortController();
    const { data } = await axios
      .get<string>(url, {
        params: { lat: roundTo(lat, 2), lon: roundTo(lon, 2) },
        timeout,
        responseType: 'text',
        withCredentials: false,
        signal: stop.signal,
        onDownloadProgress: ({ loaded }) => loaded > LARGEST_REPLY_BYTES && stop.abort(),
      })
      .catch((error: unknown) => Promise.reject(stop.signal.aborted ? tooLarge() : error));
    if (data.length > LARGEST_REPLY_BYTES) throw tooLarge();
    return data;
  }

  return {
    id: url,
    async getForecast(lat, lon) {
      const text = await download(lat, lon)
        .catch((error: unknown) =>
          worthRetrying(error) ? download(lat, lon) : Promise.reject(error),
        )
        .catch((error: unknown) => Promise.reject(causeOf(error)));
      // Unchecked so far: the app checks every source's answer before it keeps it.
      return parseJson(text) as Forecast;
    },
  };
}
