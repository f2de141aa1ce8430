/** What Import stands says about a waypoint, and about the room that the tier leaves. */
import type { Stand } from '../library/records';
import { MOST_SPOTS, MOST_STANDS, addStandAccess, addSpotAccess } from '../tiers/access';
import type { Outcome, PlanContext } from './plan';
import type { Waypoint } from './waypoints';

const LIMIT = `${MOST_SPOTS} spots of ${MOST_STANDS} stands each`;

export const countText = (count: number, noun: string) =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

export function allowanceText(context: PlanContext): string {
  const { tier, spots } = context;
  if (tier === 'premium') return `Premium holds ${LIMIT}.`;
  const open = spots.find(({ id }) => addStandAccess(tier, context, id) === 'allowed');
  const room =
    addSpotAccess(tier, context) === 'allowed'
      ? 'you can import 1'
      : open
        ? `you can import 1 near ${open.name}`
        : 'there is no room for another';
  return `The free tier holds 1 stand, so ${room}. Premium holds ${LIMIT}.`;
}

function outcomeText(outcome: Outcome): string {
  if (outcome === 'needsUpgrade') return 'Needs premium.';
  if (outcome === 'limitReached') return `No room: the limit is ${LIMIT}.`;
  return `${outcome.isNewSpot ? 'New spot' : 'Joins'}: ${outcome.spot.name}`;
}

/** `outcome` is absent until it is ticked. */
export function waypointNotes(waypoint: Waypoint, known?: Stand, outcome?: Outcome): string[] {
  if (known) return [`Already a stand: ${known.name}`];
  return [
    waypoint.nameNote,
    waypoint.exported && 'Comes with its winds, lanes and rings.',
    waypoint.damagedExtension && 'Its saved winds, lanes and rings cannot be used.',
    outcome && outcomeText(outcome),
  ].filter((note) => typeof note === 'string');
}

export function unplacedText(names: readonly string[]): string {
  const more = names.length > 3 ? ` and ${names.length - 3} more` : '';
  return `Left out, with no position that can be read: ${names.slice(0, 3).join(', ')}${more}.`;
}
