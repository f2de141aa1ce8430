/** A spot on the home screen. It answers "where do I sit, and will it hold?" with no tap. */
import { memo, useState } from 'react';
import { Pressable } from 'react-native';
import { useTheme } from 'styled-components/native';
import { links } from '@/core/navigation/links';
import type { Spot, Stand } from '@/core/library/records';
import { airOf, type EnteredWind } from '@/core/wind/entered';
import { bestInWind, isUsable } from '@/core/wind/verdict';
import { usesSampleData } from '@/state/forecasts';
import { useSpotRanking } from '@/state/ranking';
import { useSpotView, type SpotView } from '@/state/spotView';
import { Column, Row } from '../components/Box';
import { Card, Divider } from '../components/Card';
import { DataAge, EnteredNote, SampleNote } from '../forecast/SourceNote';
import { Icon } from '../components/Icon';
import { goTo } from '../page/navigation';
import { NextSit } from '../sits/NextSit';
import { HuntingHours } from '../sky/HuntingHours';
import { Touchable } from '../components/Touchable';
import { Text } from '../components/Text';
import { EnterWindSheet } from '../wind/EnterWindSheet';
import { VerdictBadge } from '../wind/VerdictMark';
import { WindFigures } from '../wind/WindFigures';

interface Props {
  spot: Spot;
  /** It is the one shown in the pane beside the list. */
  current: boolean;
  /** Shows the spot beside the list, in place of opening it. */
  onSelect?: (id: string) => void;
}

function EnteredAnswer({
  view,
  entered,
  stands,
}: {
  view: SpotView;
  entered: EnteredWind;
  stands: readonly Stand[];
}) {
  const { wind } = airOf(entered);
  const best = bestInWind(wind, stands);
  const right = best && isUsable(best.verdict);
  return (
    <>
      <WindFigures wind={wind} display={view.format} />
      {best && !right && <Text kind="strong">No stand is right for this wind.</Text>}
      {best && (right || stands.length === 1) && (
        <VerdictBadge verdict={best.verdict} display={view.format} name={best.stand.name} />
      )}
      <Divider />
    </>
  );
}

export const SpotCard = memo(function SpotCard({ spot, current, onSelect }: Props) {
  const view = useSpotView(spot);
  const { forecast, entered, stands, format, now, today } = view;
  const { entrants, ranking } = useSpotRanking(view);
  const { colors } = useTheme();
  const [entering, setEntering] = useState(false);
  const enter = () => setEntering(true);
  const open = () => (onSelect ? onSelect(spot.id) : goTo(links.spot(spot.id)));
  const hour = forecast?.at(now);
  const noEntrant = stands.length
    ? 'Read-only on the free tier. Open it for its verdicts.'
    : 'Add a stand to get a verdict.';

  return (
    <>
      {/* The whole card opens the spot. A screen reader does so by its title, and reads the rest. */}
      <Pressable testID={`spot-${spot.id}`} accessible={false} tabIndex={-1} onPress={open}>
        <Card style={current && { borderColor: colors.accent }}>
          <Touchable onPress={open} style={{ marginVertical: -8 }}>
            <Row>
              <Text kind="heading" style={{ flex: 1 }}>
                {spot.name}
              </Text>
              <Icon name="next" size={18} color="muted" />
            </Row>
          </Touchable>
          <EnteredNote view={view} onChange={enter} />
          {entered && <EnteredAnswer view={view} entered={entered} stands={entrants} />}
          <SampleNote onEnterWind={entered ? undefined : enter} />
          {!entered && hour && <WindFigures wind={hour.wind} display={format} />}
          {forecast && !hour && <Text kind="strong">No forecast for this hour.</Text>}
          {!entrants.length ? (
            <Text kind="strong">{noEntrant}</Text>
          ) : (
            forecast && <NextSit ranking={ranking} today={today} display={format} />
          )}
          <HuntingHours spot={spot} format={format} now={now} />
          <Column>
            <DataAge
              view={view}
              onEnterWind={usesSampleData || entered || hour ? undefined : enter}
            />
          </Column>
        </Card>
      </Pressable>
      {entering && (
        <EnterWindSheet view={view} stands={entrants} onClose={() => setEntering(false)} />
      )}
    </>
  );
});
