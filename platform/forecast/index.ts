/** The build's one source. A build with an address never falls back to sample data. */
import { sampleSource } from '@/core/forecast/sample';
import { httpSource } from './http';

const url = process.env.EXPO_PUBLIC_FORECAST_URL;

export const forecastSource = url ? httpSource(url) : sampleSource(() => Date.now());
