/** Places a pin under a cross. Up close the base map is blank, so distance and bearing guide it. */
import { useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { inReach } from '@/core/forms/form';
import { hemispheresText } from '@/core/geo/coordinates';
import { unwrapLongitude, destination } from '@/core/geo/sphere';
import { fitted, metresPerPoint, zoomedBy, type MapCamera, type Size } from '@/core/map/camera';
import { around } from '@/core/map/labels';
import { offsetText, pickerOverlay, type Landmark } from '@/core/map/overlay';
import { LIMITS, type Place } from '@/core/library/records';
import { distanceText } from '@/core/text/units';
import { useDisplay } from '@/state/settings';
import { TARGET } from '@/theme';
import { Column } from '../components/Box';
import { Button, IconButton } from '../components/Button';
import { FieldError } from '../components/Field';
import { Icon } from '../components/Icon';
import { Dialog, Sheet } from '../components/Sheet';
import { Text } from '../components/Text';
import { makeStyles } from '../components/makeStyles';
import { MapFrame } from './MapFrame';

const WORLD: MapCamera = { centre: { lat: 45, lon: -45 }, zoom: 0.7 };
const NUDGE_PT = 20;
const NUDGES = [
  { deg: 270, name: 'west' },
  { deg: 0, name: 'north' },
  { deg: 180, name: 'south' },
  { deg: 90, name: 'east' },
] as const;
/** Room for the three buttons down its side. */
const LEAST_MAP_PT = 3 * TARGET + 16;
/** The sheet's title, the reading and the button, which wrap as the text grows. */
const aroundMapPt = (textScale: number) => 70 + 190 * textScale;

interface Props {
  title: string;
  start: Place | null;
  anchor: Landmark | null;
  landmarks: readonly Landmark[];
  onPin: (place: Place) => void;
  onClose: () => void;
}

function firstView({ start, anchor, landmarks }: Props): MapCamera {
  if (anchor) return fitted(unwrapLongitude(anchor, start ?? anchor), 400, 160);
  const known = start ?? landmarks[0];
  return known ? { centre: known, zoom: 8 } : WORLD;
}

/** The cross, and the arrow in the middle of each edge. */
function crossAndArrows({ width, height }: Size) {
  const [x, y, inset] = [width / 2, height / 2, 4 + TARGET / 2];
  return [
    { x, y },
    { x, y: inset },
    { x, y: height - inset },
    { x: inset, y },
    { x: width - inset, y },
  ].map((centre) => around(centre, { width: TARGET, height: TARGET }));
}

const useStyles = makeStyles(() => ({
  cross: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  nudge: { position: 'absolute' },
  north: { top: 4, alignSelf: 'center' },
  south: { bottom: 4, alignSelf: 'center', transform: [{ rotate: '180deg' }] },
  west: { left: 4, top: '50%', marginTop: -TARGET / 2, transform: [{ rotate: '270deg' }] },
  east: { right: 4, top: '50%', marginTop: -TARGET / 2, transform: [{ rotate: '90deg' }] },
}));

export function PinSheet(props: Props) {
  const { title, start, anchor, landmarks, onPin, onClose } = props;
  const styles = useStyles();
  const display = useDisplay();
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const { textScale } = useTheme();
  const [camera, setCamera] = useState(() => firstView(props));
  const [dragged, setDragged] = useState<MapCamera | null>(null);
  const [placed, setPlaced] = useState(start !== null || anchor !== null);
  const [asking, setAsking] = useState(false);

  const shown = dragged ?? camera;
  const pin = unwrapLongitude({ lon: 0 }, shown.centre);
  const allowed = !anchor || inReach(anchor, pin);
  const reading = [anchor && offsetText(anchor, pin, display), hemispheresText(pin)]
    .filter(Boolean)
    .join('\n');

  function settle(to: MapCamera) {
    setCamera(to);
    setDragged(null);
  }
  function drag(to: MapCamera) {
    setDragged(to);
    setPlaced(true);
  }
  function nudge(deg: number) {
    settle({ ...shown, centre: destination(shown.centre, deg, NUDGE_PT * metresPerPoint(shown)) });
    setPlaced(true);
  }
  function accept() {
    onPin(pin);
    onClose();
  }
  const confirm = placed ? accept : () => setAsking(true);

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Column aria-live="polite">
            <Text kind={textScale > 1.5 ? 'label' : 'strong'} center testID="pin-reading">
              {reading}
            </Text>
            {!allowed && (
              <FieldError>{`That is past the limit of ${distanceText(LIMITS.reachM, display)}.`}</FieldError>
            )}
          </Column>
          <Button tone="primary" onPress={allowed ? confirm : null}>
            Use this pin
          </Button>
        </>
      }
    >
      <View>
        <MapFrame
          camera={camera}
          dragged={dragged}
          overlay={pickerOverlay(anchor, landmarks, display)}
          description={`Map. The pin is at ${reading}`}
          covered={crossAndArrows}
          onCamera={settle}
          onMove={drag}
          onZoom={(steps) => settle(zoomedBy(shown, steps))}
          style={{ height: Math.max(LEAST_MAP_PT, height - top - bottom - aroundMapPt(textScale)) }}
        />
        <View style={[StyleSheet.absoluteFill, styles.cross]}>
          <Icon name="locate" size={40} color="accent" />
        </View>
        {NUDGES.map(({ deg, name }) => (
          <IconButton
            key={name}
            icon="arrow"
            label={`Move the pin ${name}`}
            style={[styles.nudge, styles[name]]}
            onPress={() => nudge(deg)}
          />
        ))}
      </View>
      <Text kind="small" center>
        Tap or drag the map. Natural Earth · GeoNames
      </Text>
      {asking && (
        <Dialog
          title="The pin has not been moved"
          text={`It lies where the map opened, at ${reading}.`}
          confirm="Use it anyway"
          cancel="Move the pin"
          onConfirm={accept}
          onClose={() => setAsking(false)}
        />
      )}
    </Sheet>
  );
}
