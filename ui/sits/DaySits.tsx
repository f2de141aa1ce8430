/** A stand's morning and evening sit on one day. */
import { memo } from 'react';
import type { Stand } from '@/core/library/records';
import { sitOutlook, sitWeather } from '@/core/sits/outlook';
import { sitsOn } from '@/core/sits/sits';
import { outlookText, sitName } from '@/core/sits/words';
import { HOURS_DISCLAIMER } from '@/core/sky/huntingHours';
import { a11yLabel } from '@/core/text/a11yLabel';
import { dayText, spanText } from '@/core/time/words';
import type { SpotView } from '@/state/spotView';
import { Card, Heading } from '../components/Card';
import { withSampleLabel } from '../forecast/SourceNote';
import { Touchable } from '../components/Touchable';
import { Text } from '../components/Text';
import { VerdictPanel } from '../wind/VerdictMark';

interface Props {
  view: SpotView;
  stand: Stand;
  date: string;
  onPick: (at: number) => void;
}

export const DaySits = memo(function DaySits({
  view: { spot, judged, format, now, today },
  stand,
  date,
  onPick,
}: Props) {
  if (!judged) return null;
  const sits = sitsOn(spot, date);
  return (
    <Card>
      <Heading icon="clock" title={withSampleLabel(`${dayText(date, today)}'s sits`)} />
      {sits.map((sit) => {
        const outlook = sitOutlook(sitWeather(sit, judged, now), stand);
        const over = sit.end <= now;
        const [title, course] = [
          `${sitName(sit)} ${spanText(sit, format)}`,
          over ? 'Over' : outlookText(outlook, format),
        ];
        return (
          <Touchable
            key={sit.part}
            label={a11yLabel(title, course)}
            onPress={() => onPick(outlook.hours[0]?.start ?? sit.start)}
          >
            <VerdictPanel level={over ? null : outlook.level}>
              <Text>
                <Text kind="strong">{title}</Text>
                {`\n${course}`}
              </Text>
            </VerdictPanel>
          </Touchable>
        );
      })}
      <Text kind="note">
        {sits.length
          ? `The first and last three of your hunting hours. ${HOURS_DISCLAIMER}`
          : 'None: this day has no hunting hours.'}
      </Text>
    </Card>
  );
});
