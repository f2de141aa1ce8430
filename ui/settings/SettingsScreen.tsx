/** Settings: the few choices, the user's files and plan, and the small print. */
import { links } from '@/core/navigation/links';
import { SPEED_UNITS, type WindUnit } from '@/core/text/units';
import { changeSettings, useDisplay, useSetting } from '@/state/settings';
import { hasWidgets } from '@/state/widgets';
import { Card, Divider, Heading, LinkRow } from '../components/Card';
import { FileRows } from '../files/FileRows';
import { goTo } from '../page/navigation';
import { TabScreen } from '../page/TabScreen';
import { SegmentedControl } from '../components/SegmentedControl';
import { ManageRow } from '../premium/ManageRow';
import { RestoreRow } from '../premium/RestoreRow';
import { usePlanText } from '../premium/usePlanText';
import { Toggle } from '../components/Toggle';
import { LegalCard } from './LegalCard';
import { Statements } from './Statements';
import { SyncCard } from './SyncCard';
import { WidgetCard } from './WidgetCard';

const SYSTEMS = [
  { value: 'metric', text: 'Metric' },
  { value: 'imperial', text: 'Imperial' },
] as const;

const WIND_UNITS = Object.entries(SPEED_UNITS).map(([value, { label }]) => ({
  value: value as WindUnit,
  text: label,
}));

const STATEMENTS = {
  Disclaimer: [
    'Hunting hours are your own rule and not legal advice. You must check current regulations.',
    'Forecasts can be wrong, especially wind in hills and under trees.',
  ],
  Credits: [
    'Map: Natural Earth (public domain) and GeoNames (CC BY 4.0), drawn by MapLibre. Sun and moon: Astronomy Engine. True north: the World Magnetic Model. Time zones: the IANA database. Figtree type and Phosphor icons.',
  ],
};

export function SettingsScreen() {
  const { units, windUnit } = useDisplay();
  const redMode = useSetting('redMode');
  const { status, term } = usePlanText();
  return (
    <TabScreen
      title="Settings"
      aside={
        <>
          <SyncCard />
          {hasWidgets && <WidgetCard />}
          <LegalCard />
          <Statements sections={STATEMENTS} />
        </>
      }
    >
      <Card>
        <Toggle
          title="Red night mode"
          detail="Red on black, to keep your night vision. The keyboard and system prompts keep their own colours."
          on={!!redMode}
          onChange={(on) => changeSettings({ redMode: on })}
        />
      </Card>
      <Card>
        <Heading title="Units" />
        <SegmentedControl
          label="Units"
          options={SYSTEMS}
          value={units}
          onChange={(to) => to !== units && changeSettings({ units: to, windUnit: undefined })}
        />
        <Heading title="Wind speed" />
        <SegmentedControl
          label="Wind speed"
          options={WIND_UNITS}
          value={windUnit}
          onChange={(to) => changeSettings({ windUnit: to })}
        />
      </Card>
      <Card>
        <FileRows />
        <Divider />
        <LinkRow
          icon="lock"
          title="Premium"
          detail={term ? `${status}\n${term}` : status}
          onPress={() => goTo(links.upgrade)}
        />
        <Divider />
        <ManageRow />
        <RestoreRow />
      </Card>
    </TabScreen>
  );
}
