/** Renders the widget in the JavaScript runtime of expo-widgets itself, as the extension would. */
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createContext, runInContext } from 'node:vm';
import { beforeAll, describe, expect, it } from '@jest/globals';
import config from '@/app.config';
import { widgetHost } from '@/platform/widgets';
import { COLORS } from '@/theme/colors';
import { system } from './fakes/system';
import { WIDGET_STATES, WRONG_SIDE } from './widgetStates';

const PACKAGE = 'node_modules/expo-widgets';
const FAMILIES = config.plugins.find((plugin) => plugin[0] === 'expo-widgets')[1].widgets[0].ios
  .supportedFamilies;
const DRAWABLE = [
  ...readFileSync(`${PACKAGE}/ios/Widgets/DynamicView.swift`, 'utf8').matchAll(/case "(\w+)"/g),
].map((match) => match[1]);

const runtime = createContext({ console });

beforeAll(() => {
  const env = { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execFileSync(process.execPath, [`${PACKAGE}/scripts/build-bundle.mjs`, process.cwd()], {
    env,
    stdio: 'pipe',
  });
  runInContext(readFileSync(`${PACKAGE}/bundle/build/ExpoWidgets.bundle`, 'utf8'), runtime);
  runInContext(`__expoWidgetLayout = (${system.widgetLayout})`, runtime);
});

const nodesOf = (node) => [
  node,
  ...[node.props.children ?? []]
    .flat(9)
    .filter((child) => child?.type)
    .flatMap(nodesOf),
];

function render(props, widgetFamily) {
  const nodes = nodesOf(
    runtime.__expoWidgetRender(props, { timestamp: 1, widgetFamily, colorScheme: 'light' }),
  );
  expect(DRAWABLE).toEqual(expect.arrayContaining(nodes.map(({ type }) => type)));
  expect(nodes[0].props.modifiers.map(({ $type }) => $type)).toEqual([
    'containerBackground',
    'widgetURL',
  ]);
  return nodes.flatMap((node) => node.props.text ?? []).join('\n');
}

describe.each(FAMILIES)('%s', (family) => {
  it.each(WIDGET_STATES)('shows %s', async (_, plan, expected) => {
    await widgetHost.show(plan);
    const [{ props }] = system.timeline;
    expect(JSON.stringify(props, (_key, value) => value ?? 'MISSING')).not.toContain('MISSING');
    expect(render(props, family)).toMatch(expected);
  });

  it('draws the placeholder, which has no props', () =>
    expect(render({}, family)).toBe('Open Stand Wind'));
});

it('puts the disclaimer wherever it puts the hunting hours', async () => {
  await widgetHost.show(WIDGET_STATES[0][1]);
  const texts = FAMILIES.map((family) => render(system.timeline[0].props, family));
  expect(texts.map((text) => text.includes('not legal advice'))).toEqual(
    texts.map((text) => text.includes('Your hours')),
  );
  expect(texts.filter((text) => text.includes('Your hours Tue 20 Oct: 07:20–18:05'))).toHaveLength(
    3,
  );
});

it('gives the wrong side its own symbol and colour', async () => {
  await widgetHost.show(WRONG_SIDE[1]);
  const environment = { timestamp: 1, widgetFamily: 'systemSmall', colorScheme: 'light' };
  const nodes = nodesOf(runtime.__expoWidgetRender(system.timeline[0].props, environment));
  const mark = JSON.stringify(nodes.find(({ props }) => props.systemName === 'nosign'));
  expect(mark).toContain(COLORS.light.wrongSide);
});
