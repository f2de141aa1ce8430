/** Every stand for one sit, best first. */
import { FlatList } from 'react-native';
import { originLabel } from '@/core/forecast/spotTimeline';
import { rankSit, type SpotData } from '@/core/sits/ranking';
import type { SitId } from '@/core/sits/sits';
import { sitName } from '@/core/sits/words';
import { Column } from '../components/Box';
import { Divider } from '../components/Card';
import { Sheet } from '../components/Sheet';
import { Text } from '../components/Text';
import { SitRemarks } from '../sits/NextSit';
import { StandPick, openAtSit } from '../sits/StandPick';
import { StrongWindCaution } from '../wind/VerdictMark';

interface Props {
  spots: readonly SpotData[];
  id: SitId;
  now: number;
  today: string;
  onClose: () => void;
}

export function SitRankingSheet({ spots, id, now, today, onClose }: Props) {
  const ranking = rankSit(spots, id, now);
  const label = originLabel(ranking.hours);
  return (
    <Sheet fill title={sitName(id, today)} onClose={onClose}>
      {(closeThen) => (
        <>
          {!!label && (
            <Text kind="label" color="warning">
              {label}
            </Text>
          )}
          <FlatList
            testID="sit-ranking"
            tabIndex={0}
            data={ranking.stands}
            keyExtractor={({ stand }) => stand.id}
            initialNumToRender={8}
            windowSize={3}
            ItemSeparatorComponent={Divider}
            ListHeaderComponent={
              <Column>
                <StrongWindCaution hours={ranking.picks.flatMap(({ wind }) => wind.hours)} />
                <SitRemarks {...ranking} />
              </Column>
            }
            renderItem={({ item }) => (
              <StandPick
                amongSpots
                ranked={item}
                onPress={() => closeThen(() => openAtSit(item))}
              />
            )}
          />
        </>
      )}
    </Sheet>
  );
}
