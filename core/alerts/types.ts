/** The contract between the alert planner and whatever delivers its alerts. */
import { isBoolean, isNumber, isString, listOf, objectWith, optional } from '../util/validators';
import type { ForecastCache } from '../forecast/cache';
import type { Hour } from '../forecast/timeline';
import type { AlertRule, AlertType, Spot } from '../library/records';
import type { Link } from '../navigation/links';
import type { Span } from '../time/zone';

/** Minutes ahead, degrees in 3 hours, and hPa in 3 hours. A front has no threshold. */
export const THRESHOLDS = {
  huntHours: { usual: 15, least: 5, most: 120, step: 5 },
  windShift: { usual: 45, least: 15, most: 180, step: 15 },
  pressure: { usual: 3, least: 1, most: 10, step: 0.5 },
  front: null,
} satisfies Record<AlertType, object | null>;

export const ALERT_NAMES: Record<AlertType, string> = {
  huntHours: 'Hunting hours',
  windShift: 'Wind shifts',
  pressure: 'Pressure changes',
  front: 'Likely fronts',
};

export const thresholdOf = (rule: Pick<AlertRule, 'type' | 'thresholdNumber'>) =>
  rule.thresholdNumber ?? THRESHOLDS[rule.type]?.usual ?? 0;

/** The same on every device, so that sync cannot double a rule. */
export const ruleId = (type: AlertType, targetId: string) => `${type}:${targetId}`;

/** An event that has been scheduled. Once `sendAt` has passed, it counts as told. */
export interface LoggedEvent extends Span {
  ruleId: string;
  alertId: string;
  sendAt: number;
  /** When its stand stops being usable. The first release logged none, and its turns count as told. */
  turns?: number[];
  sample?: boolean;
}

export const isLoggedEvent = objectWith<LoggedEvent>({
  ruleId: isString,
  alertId: isString,
  start: isNumber,
  end: isNumber,
  sendAt: isNumber,
  turns: optional(listOf(isNumber)),
  sample: optional(isBoolean),
});

/** The weather that a plan rests on, for a screen to give its age. */
export interface AlertBasis {
  spot: Spot;
  cache: ForecastCache | null;
  hours: readonly Hour[];
}

export interface PlannedAlert {
  id: string;
  rule: AlertRule;
  sendAt: number;
  /** The spot's, on whose clock the alert speaks. */
  zone: string;
  title: string;
  body: string;
  link: Link;
  basis: AlertBasis;
}

export type AlertPermission = 'granted' | 'undecided' | 'refused' | 'unsupported';

export interface AlertDelivery {
  /** Replaces an alert with the same id. */
  schedule(alert: PlannedAlert, when: number): Promise<void>;
  cancel(id: string): Promise<void>;
  pendingIds(): Promise<string[]>;
  permission(): Promise<AlertPermission>;
  askPermission(): Promise<AlertPermission>;
  /** Reports the link of a tapped alert. Returns a function that stops listening. */
  onOpen(open: (link: Link) => void): () => void;
  /** Whether a banner may appear over the open app. It cannot be drawn in red. */
  showBanners(show: boolean): void;
}
