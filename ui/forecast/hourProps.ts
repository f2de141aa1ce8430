/** The props of the parts of a screen that follow its selected hour. */
import type { Stand } from '@/core/library/records';
import type { HourSelection } from '@/state/hourSelection';

export interface HourProps {
  selection: HourSelection;
}

export interface StandHourProps extends HourProps {
  stand: Stand;
}
