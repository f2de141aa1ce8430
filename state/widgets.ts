/** Hands the widgets their timeline. */
import { create } from 'zustand';
import { withoutEmoji } from '@/core/text/emoji';
import { allows } from '@/core/tiers/access';
import { widgetEntries } from '@/core/widgets/content';
import { deviceOffsetMin } from '@/platform/device';
import { widgetHost } from '@/platform/widgets';
import type { WidgetPlan } from '@/platform/widgets/types';
import { listStands } from './library';
import { isStorageReady, openStorage } from './persistence';
import { currentDisplay } from './settings';
import { getStored } from './stored';
import { unlockedTimelineFor } from './timelines';
import { currentTier } from './tier';

export const hasWidgets = widgetHost.available;

export const useWidgetFailed = create(() => false);

/** The stand picked in Settings, or else the first. */
export const widgetStand = (all: ReturnType<typeof listStands>, pickedId?: string) =>
  all.find(({ stand }) => stand.id === pickedId) ?? all[0];

function widgetPlan(): WidgetPlan {
  const { spots, stands, settings } = getStored();
  const chosen = widgetStand(listStands(spots, stands), settings.widgetStandId);
  const now = Date.now();
  const entries = widgetEntries({
    unlocked: allows(currentTier(), 'widgets'),
    chosen: chosen
      ? { ...chosen, timeline: unlockedTimelineFor(chosen.spot, getStored(), currentTier(), now) }
      : null,
    now,
    display: currentDisplay(),
    deviceOffsetMin,
  });
  const redMode = settings.redMode ?? false;
  if (redMode) for (const { content } of entries) content.title = withoutEmoji(content.title);
  return { entries, redMode };
}

export async function updateWidgets() {
  if (!hasWidgets || !isStorageReady()) return;
  useWidgetFailed.setState(
    await widgetHost.show(widgetPlan()).then(
      () => false,
      () => true,
    ),
  );
}

export const serveWidgets = () =>
  widgetHost.serve(async () => {
    await openStorage();
    return isStorageReady() ? widgetPlan() : null;
  });
