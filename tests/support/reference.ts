/** The reference tables. They are not part of the project, and tests that need them fail without. */
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parse } from 'csv-parse/sync';

export const referencePath = (name) =>
  resolve(process.env.REFERENCE_DIR ?? '../shared/reference', name);

export const referenceText = (name) => readFileSync(referencePath(name), 'utf8');

export const referenceTable = (name) => parse(referenceText(name), { columns: true });
