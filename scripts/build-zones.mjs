/**
 * Writes core/time/zones.json: moment-timezone's rules for the years that the app offers. The full
 * data runs to 2499 and is twice the size. Run it after updating moment-timezone.
 */
import { writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);
const { tz } = require('moment-timezone/moment-timezone-utils');
const { version, zones, links } = require('moment-timezone/data/packed/latest.json');

// `isDate` accepts 1900–2199. A year on each side covers the nights and offsets that reach past.
const kept = tz.filterLinkPack({ version, zones: zones.map(tz.unpack), links }, 1899, 2200);

writeFileSync('core/time/zones.json', `${JSON.stringify(kept, null, 2)}\n`);
