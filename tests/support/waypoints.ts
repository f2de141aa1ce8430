/** Waypoint files for the import's tests and benchmark. */
import { readWaypoints } from '../../core/files/read';
import { destination } from '../../core/geo/sphere';

export const gpxOf = (body) =>
  `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="test" xmlns="http://www.topografix.com/GPX/1/1">${body}</gpx>`;

export const kmlOf = (body) =>
  `<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${body}</Document></kml>`;

export const wpt = (name, lat = 44.52, lon = -89.57) =>
  `<wpt lat="${lat}" lon="${lon}"><ele>310</ele><name>${name}</name><sym>Tree Stand</sym></wpt>\n`;

export const placemark = (name, coordinates = '-89.57,44.52,0') =>
  `<Placemark><name>${name}</name><Point><coordinates>${coordinates}</coordinates></Point></Placemark>`;

/** "Stand 1" and on, in a spiral that starts at the home farm and widens by `stepM` for each. */
export const gpxWith = (count, stepM = 100) =>
  gpxOf(
    Array.from({ length: count }, (_, n) => {
      const { lat, lon } = destination({ lat: 44.52, lon: -89.57 }, n * 137, (n + 1) * stepM);
      return wpt(`Stand ${n + 1}`, lat, lon);
    }).join(''),
  );

/** Runs the reader to its end, on text or bytes. */
export function read(file) {
  const steps = readWaypoints(typeof file === 'string' ? new TextEncoder().encode(file) : file);
  for (;;) {
    const { done, value } = steps.next();
    if (done) return value;
  }
}

export function waypointsOf(file) {
  const result = read(file);
  if (!result.ok) throw new Error(result.error);
  return result.value.waypoints;
}

/** Answers the browser's file picker, from the first step of Import stands. */
export async function chooseFile(page, text, name = 'STANDS.GPX') {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByTestId('choose-file').click(),
  ]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(text) });
}
