/** A verdict in words: the rule that fired, with its reading and its limit. */
import { speedIn, type Display } from '../text/units';
import { isEveryWind, sectorText, type SectorFit } from './sectors';
import { EDGE_DEG, GRADE, levelOf, type Grade, type Level, type Verdict } from './verdict';
import { speedFigures } from './words';

export const LEVEL_WORDS: Record<Level, string> = {
  good: 'Good',
  marginal: 'Marginal',
  bad: 'Bad',
};

/** A wrong-side hour keeps the label Marginal, and says what sets it apart. */
export const gradeText = (grade: Grade) =>
  LEVEL_WORDS[levelOf(grade)] + (grade === GRADE.wrongSide ? ' (wrong side)' : '');

export const levelText = ({ grade }: Verdict) => gradeText(grade);

/** The limit gets the fewest decimals at which the speed can be seen to lie below it. */
function swirlingText({ wind, limit }: Verdict, display: Display): string {
  const { speed, unit } = speedFigures(wind, display);
  if (!wind.calm) return `swirling: ${speed} ${unit} with no steady direction`;
  const least = [1, 2, 3].map((decimals) => speedIn(limit, display, decimals));
  return `swirling: ${speed} ${unit} is below ${least.find((each) => each > speed) ?? least[2]} ${unit}`;
}

function gustyText({ wind, limit }: Verdict, display: Display): string {
  const { speed, gust, unit } = speedFigures(wind, display);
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

/** The reason in a word or two, for a row: "gusty", "129° outside". Null well inside a sector. */
export function briefReason({ rule, fit, wrongSide }: Verdict): string | null {
  if (wrongSide) return 'wrong side';
  if (rule === 'swirling' || rule === 'gusty' || !fit) return rule;
  if (fit.depthDeg < 0) return `${-fit.depthDeg}° outside`;
  return fit.depthDeg > EDGE_DEG ? null : 'near the edge';
}
