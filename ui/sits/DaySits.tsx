/** How a stand does in each of a day's sits. */
import { gradeForSit, openingTime, rankSit } from '@/core/sits/ranking';
import { sitsOn } from '@/core/sits/sits';
import { NIGHT_DISCLAIMER, SIT_NAMES, stretchText } from '@/core/sits/words';
import { a11yLabel } from '@/core/text/a11yLabel';
import { dayText, spanText } from '@/core/time/words';
import { useSitClock, useSpotData } from '@/state/ranking';
import { Card, Heading } from '../components/Card';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import type { StandHourProps } from '../forecast/hourProps';
import { withOrigin } from '../forecast/SourceNote';
import { VerdictPanel } from '../wind/VerdictMark';

export function DaySits({ stand, selection: { view, selected, pick } }: StandHourProps) {
  const { date } = selected;
  const { spot, format, asOf, today } = view;
  const data = [{ ...useSpotData(view), stands: [stand] }];
  const now = useSitClock(data, asOf);
  const sits = sitsOn(spot, date);
  return (
    <Card>
      <Heading icon="clock" title={`Sits · ${dayText(date, today)}`} />
      {sits.map((sit) => {
        const [ranked] = rankSit(data, sit, now).stands;
        const title = withOrigin(
          `${SIT_NAMES[sit.kind]} ${spanText(sit, format)}`,
          ranked?.wind.hours ?? [],
        );
        const course = ranked ? stretchText(ranked, format) : 'Over';
        const warning = sit.kind === 'night' && NIGHT_DISCLAIMER;
        return (
          <Touchable
            key={sit.kind}
            label={a11yLabel(title, course, warning)}
            onPress={() => pick(ranked ? openingTime(ranked) : sit.start)}
          >
            <VerdictPanel grade={ranked ? gradeForSit(ranked) : null}>
              <Text kind="note" color="body">
                <Text kind="strong">{title}</Text>
                {`\n${course}`}
                {warning && <Text kind="small" color="warning">{`\n${warning}`}</Text>}
              </Text>
            </VerdictPanel>
          </Touchable>
        );
      })}
      {!sits.length && <Text kind="note">None: this day has no hunting hours.</Text>}
    </Card>
  );
}
