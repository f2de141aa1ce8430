/** Serves one forecast file on loopback, whatever position is asked for. It is read afresh each time. */
import { accessSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { parseArgs } from 'node:util';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { port: { type: 'string', default: '8787' } },
});
const [file] = positionals;
try {
  accessSync(file);
} catch {
  console.error(
    `${file ? `Cannot read ${file}. ` : ''}Usage: npm run forecast:serve -- FILE [--port 8787]`,
  );
  process.exit(2);
}

const HEADERS = {
  'Content-Type': 'application/json',
  'Access-Control-Allow-Origin': '*',
  'Cache-Control': 'no-store',
};

const server = createServer((_request, response) =>
  readFile(file).then(
    (bytes) => response.writeHead(200, HEADERS).end(bytes),
    () => response.writeHead(500, HEADERS).end(),
  ),
).listen(Number(values.port), '127.0.0.1', () =>
  console.log(`EXPO_PUBLIC_FORECAST_URL=http://127.0.0.1:${server.address().port}/forecast`),
);
