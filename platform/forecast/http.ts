/** A forecast over HTTP. It knows no vendor, and sends only the spot, rounded to about a kilometre. */
import axios, { isAxiosError } from 'axios';
import { LARGEST_REPLY_BYTES, readReply } from '@/core/forecast/reply';
import type { ForecastSource } from '@/core/forecast/types';
import { parseJson } from '@/core/util/validators';
import { roundTo } from '@/core/util/numbers';

const TIMEOUT_MS = 10_000;
const TOO_LARGE = 'The source sent more than 2 MB.';

const worthRetrying = (error: unknown) =>
  isAxiosError(error) && (!error.response || error.response.status >= 500);

function causeOf(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  if (error.response) return new Error(`The source refused (HTTP ${error.response.status}).`);
  const slow = error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
  return new Error(
    slow ? 'The source took too long to answer.' : 'The source could not be reached.',
  );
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
      .catch((error: unknown) =>
        Promise.reject(stop.signal.aborted ? new Error(TOO_LARGE) : error),
      );
    if (data.length > LARGEST_REPLY_BYTES) throw new Error(TOO_LARGE);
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
      return readReply(parseJson(text));
    },
  };
}
