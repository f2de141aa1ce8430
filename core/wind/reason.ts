/** A verdict in words: the rule that fired, with its reading and its limit. */
import { speedIn, speedLabel, type Display } from '../text/units';
import { isEveryWind, sectorText, type SectorFit } from './sectors';
import { EDGE_DEG, type Level, type Verdict } from './verdict';

export const LEVEL_WORDS: Record<Level, string> = {
  good: 'Good',
  marginal: 'Marginal',
  bad: 'Bad',
};

export const levelText = ({ level, wrongSide }: Verdict) =>
  wrongSide ? `${LEVEL_WORDS[level]} (wrong side)` : LEVEL_WORDS[level];

/** Two speeds with the fewest decimals at which the comparison can still be seen to hold. */
function figuresThatShow(
  [aKmh, bKmh]: [number, number],
  display: Display,
  fewest: number,
  shows: (a: number, b: number) => boolean,
): [number, number] {
  const [a, b] = [speedIn(aKmh, display, fewest), speedIn(bKmh, display, fewest)];
  return shows(a, b) || fewest === 3
    ? [a, b]
    : figuresThatShow([aKmh, bKmh], display, fewest + 1, shows);
}

function swirlingText({ wind, limit }: Verdict, display: Display): string {
  const unit = speedLabel(display);
  if (!wind.calm)
    return `swirling: ${speedIn(wind.speedKmh, display, 1)} ${unit} with no steady direction`;
  const [speed, least] = figuresThatShow([wind.speedKmh, limit], display, 1, (a, b) => a < b);
  return `swirling: ${speed} ${unit} is below ${least} ${unit}`;
}

function gustyText({ wind, limit }: Verdict, display: Display): string {
  const unit = speedLabel(display);
  const pair: [number, number] = [wind.gustKmh ?? 0, wind.speedKmh];
  const fewest = display.windUnit === 'ms' ? 1 : 0;
  const [gust, speed] = figuresThatShow(pair, display, fewest, (a, b) => a > limit * b + 1e-9);
  return `gusty: ${gust} ${unit} is over ${limit} times the speed of ${speed} ${unit}`;
}

function fitText({ sector, depthDeg }: SectorFit): string {
  const name = `your good sector ${sectorText(sector)}`;
  if (depthDeg < 0) return `${-depthDeg}° outside ${name}`;
  if (isEveryWind(sector) || depthDeg > EDGE_DEG) return `inside ${name}`;
  return `inside ${name}, ${depthDeg === 0 ? 'on' : `${depthDeg}° from`} its edge`;
}

/** A clause that follows the verdict: "Good: inside your good sector 270–360°". */
export function reasonText(verdict: Verdict, display: Display): string {
  const { rule, fit, wrongSide } = verdict;
  const where = fit ? fitText(fit) : '';
  if (rule === 'inside' || rule === 'outside') return where;
  if (rule === 'edge') return `${where}, near its edge`;
  const unsteady = (rule === 'gusty' ? gustyText : swirlingText)(verdict, display);
  return wrongSide ? `${where}, on the wrong side, and ${unsteady}` : unsteady;
}
