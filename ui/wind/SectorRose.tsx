/** The rose of the sector picker. It shows where the scent goes, so that nobody sets it backwards. */
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { dragEdge } from '@/core/forms/sectorDraft';
import { downwind } from '@/core/geo/angles';
import type { Sector } from '@/core/library/records';
import { hasPoint, isEveryWind, mergeSectors, middleOf, widthOf } from '@/core/wind/sectors';
import { RADIUS, TARGET } from '@/theme';
import { makeStyles } from '../components/makeStyles';
import {
  Arrow,
  RoseFace,
  RoseLabel,
  CompassButtons,
  bearingOf,
  placedAt,
  polar,
  useRoseSize,
  wedgePath,
} from './rose';

const EDGES = ['fromDeg', 'toDeg'] as const;

interface Props {
  /** Null for one that cannot be read yet. */
  sectors: (Sector | null)[];
  onToggle: (pointDeg: number) => void;
  onDrag: (index: number, sector: Sector) => void;
}

const useStyles = makeStyles(({ colors }) => ({
  grip: { alignItems: 'center', justifyContent: 'center' },
  knob: {
    width: 24,
    height: 24,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.card,
  },
}));

interface GripProps {
  size: number;
  radius: number;
  deg: number;
  testID: string;
  onMove: (deg: number) => void;
}

/** A screen reader sets the same edge in the degree fields below the rose. */
function Grip({ size, radius, deg, testID, onMove }: GripProps) {
  const styles = useStyles();
  const [heldAt, setHeldAt] = useState<number | null>(null);
  const start = polar(radius, heldAt ?? deg);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .withTestId(testID)
    .minDistance(0)
    .onBegin(() => setHeldAt(deg))
    .onUpdate(({ translationX, translationY }) =>
      onMove(bearingOf(start.x + translationX, start.y + translationY)),
    )
    .onFinalize(() => setHeldAt(null));
  return (
    <GestureDetector gesture={drag}>
      <View
        aria-hidden
        testID={testID}
        collapsable={false}
        style={[placedAt(size, radius, deg), styles.grip]}
      >
        <View style={styles.knob} />
      </View>
    </GestureDetector>
  );
}

function GoodWind({
  sector,
  radius,
  labelled,
}: {
  sector: Sector;
  radius: number;
  labelled: boolean;
}) {
  const { colors } = useTheme();
  const sweep = widthOf(sector) + 1;
  const scentDeg = downwind(middleOf(sector));

  return (
    <G>
      <Path
        d={wedgePath(radius, sector.fromDeg - 0.5, sweep)}
        fill={colors.good}
        fillOpacity={0.42}
        stroke={colors.good}
        strokeWidth={2}
      />
      {!isEveryWind(sector) && (
        <>
          <Path
            d={wedgePath(radius * 0.9, downwind(sector.fromDeg), sweep)}
            fill="none"
            stroke={colors.warning}
            strokeWidth={1.5}
            strokeDasharray="5 5"
          />
          <Arrow
            tail={-radius * 0.8}
            tip={radius * 0.4}
            towardDeg={scentDeg}
            color={colors.heading}
          />
          {labelled && (
            <RoseLabel radius={radius * 0.66} deg={scentDeg} color={colors.warning}>
              scent
            </RoseLabel>
          )}
        </>
      )}
    </G>
  );
}

export function SectorRose({ sectors, onToggle, onDrag }: Props) {
  const { colors } = useTheme();
  const { size, svg, frame } = useRoseSize(360);
  const radius = size / 2 - TARGET - 8;
  const good = mergeSectors(sectors.filter((sector) => sector !== null));
  return (
    <View style={frame}>
      <Svg {...svg} aria-hidden>
        <RoseFace radius={radius} />
        {good.map((sector) => (
          <GoodWind
            key={sector.fromDeg}
            sector={sector}
            radius={radius}
            labelled={good.length <= 3}
          />
        ))}
        <Circle r={6} fill={colors.heading} stroke={colors.card} strokeWidth={2} />
      </Svg>
      {sectors.flatMap((sector, index) =>
        sector
          ? EDGES.map((edge) => (
              <Grip
                key={`${index}${edge}`}
                testID={`sector-${index}-${edge}`}
                size={size}
                radius={radius - 6}
                deg={sector[edge]}
                onMove={(deg) => onDrag(index, dragEdge(sector, edge, deg))}
              />
            ))
          : [],
      )}
      <CompassButtons
        size={size}
        role="checkbox"
        isOn={(deg) => hasPoint(good, deg)}
        onPress={onToggle}
      />
    </View>
  );
}
