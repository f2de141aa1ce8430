import { createServer } from 'node:http';
import { afterEach, describe, expect, it } from 'vitest';
import { acceptReply } from '@/core/forecast/reply';
import { httpSource } from '@/platform/forecast/http';
import { DAWN, aRow } from '../support/builders';

const GOOD = JSON.stringify({ hours: [aRow(DAWN)], days: [], alerts: [] });
let server;
afterEach(() => void server.close().closeAllConnections());

/** Each request gets the next answer: a status and body, "hang" or "drop". */
async function ask(...answers) {
  const requests = [];
  server = createServer((request, response) => {
    const answer = answers[requests.push(request.url) - 1];
    if (answer === 'drop') request.socket.destroy();
    else if (answer !== 'hang') response.writeHead(answer[0]).end(answer[1]);
  });
  await new Promise((ready) => server.listen(0, '127.0.0.1', ready));
  const source = httpSource(`http://127.0.0.1:${server.address().port}/f`, 1000);
  const outcome = await source
    .getForecast(44.52345, -89.57456)
    .then((reply) => acceptReply(reply, DAWN))
    .catch(({ message, detail }) => `${message} ${detail}`);
  return { outcome, requests };
}

describe('the HTTP source', () => {
  it('sends the spot to two decimals, and nothing else', async () => {
    const { outcome, requests } = await ask([200, GOOD]);
    expect(requests).toEqual(['/f?lat=44.52&lon=-89.57']);
    expect(outcome.hours).toEqual([aRow(DAWN)]);
  });

  it.each([['hang'], ['drop'], [[503, '']]])('tries once more after %j', async (first) => {
    const { outcome, requests } = await ask(first, [200, GOOD]);
    expect([outcome.hours.length, requests.length]).toEqual([1, 2]);
  });

  it.each([
    ['took too long', 2, 'hang'],
    ['No connection', 2, 'drop'],
    ['down or busy. code 503', 2, [503, '']],
    ['down or busy. code 429', 1, [429, '']],
    ['would not give a forecast. code 403', 1, [403, '']],
    ['was not a forecast', 1, [200, '<html>Sign in</html>']],
    ['could not be read', 1, [200, '{"hours":[]}']],
    ['too large to use. over 2 MB', 1, [200, GOOD + ' '.repeat(3_000_000)]],
  ])('fails with "%s" after %d requests', async (cause, count, answer) => {
    const { outcome, requests } = await ask(answer, answer);
    expect(outcome).toContain(cause);
    expect(requests).toHaveLength(count);
  });
});
