/** The reference tables. They are not part of the project, and tests that need them fail without. */
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parse } from 'csv-parse/sync';
import { packForecast } from '../../core/forecast/cache';
import { readReply } from '../../core/forecast/reply';
import { aCache, aSpot } from './builders';

export const referencePath = (name) =>
  resolve(process.env.REFERENCE_DIR ?? '../shared/reference', name);

export const referenceText = (name) => readFileSync(referencePath(name), 'utf8');

export const referenceTable = (name) => parse(referenceText(name), { columns: true });

export const recorded = (name) => aCache(JSON.parse(referenceText(`weather-${name}.json`)));

/** A year is more than one reply may hold, so it is read in parts. */
export function twenthe() {
  const rows = referenceTable('weather-year-twenthe-2023.csv').map((row) =>
    Object.fromEntries(
      Object.entries(row).map(([key, text]) => [key, key === 'time' ? text : text ? +text : null]),
    ),
  );
  const hours = [];
  while (rows.length) hours.push(...readReply({ hours: rows.splice(0, 1000) }).hours);
  return packForecast(aSpot(), 'test', '2024-01-01T00:00:00Z', { hours, days: [], alerts: [] });
}
