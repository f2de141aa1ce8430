/** Places a pin under a cross. Up close the base map is blank, so distance and bearing guide it. */
import { useMemo, useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { inReach } from '@/core/forms/form';
import { hemispheresText } from '@/core/geo/coordinates';
import { unwrapLongitude, destination } from '@/core/geo/sphere';
import { fitted, metresPerPoint, zoomedBy, type MapCamera } from '@/core/map/camera';
import { offsetText, pickerOverlay, type Landmark } from '@/core/map/overlay';
import { LIMITS, type Place } from '@/core/library/records';
import { distanceText } from '@/core/text/units';
import { useDisplay } from '@/state/settings';
import { Column, Row } from '../components/Box';
import { Button, IconButton } from '../components/Button';
import { FieldError } from '../components/Field';
import { Icon } from '../components/Icon';
import { Sheet } from '../components/Sheet';
import { Text } from '../components/Text';
import { MapFrame } from './MapFrame';

const WORLD: MapCamera = { centre: { lat: 45, lon: -45 }, zoom: 0.7 };
const NUDGE_PT = 20;
const NUDGES = [
  { deg: 270, name: 'west' },
  { deg: 0, name: 'north' },
  { deg: 180, name: 'south' },
  { deg: 90, name: 'east' },
];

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

const CROSS = { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' } as const;

export function PinSheet(props: Props) {
  const { title, anchor, landmarks, onPin, onClose } = props;
  const display = useDisplay();
  const { height } = useWindowDimensions();
  const [camera, setCamera] = useState(() => firstView(props));
  const overlay = useMemo(
    () => pickerOverlay(anchor, landmarks, display),
    [anchor, landmarks, display],
  );
  const pin = unwrapLongitude({ lon: 0 }, camera.centre);
  const allowed = !anchor || inReach(anchor, pin);
  const reading = [anchor && offsetText(anchor, pin, display), hemispheresText(pin)]
    .filter(Boolean)
    .join('\n');
  const nudge = (deg: number) =>
    setCamera({
      ...camera,
      centre: destination(camera.centre, deg, NUDGE_PT * metresPerPoint(camera)),
    });
  const use = () => {
    onPin(pin);
    onClose();
  };

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button tone="primary" onPress={allowed ? use : null}>
          Use this pin
        </Button>
      }
    >
      <MapFrame
        camera={camera}
        overlay={overlay}
        description={`Map. The pin is at ${reading}`}
        onCamera={setCamera}
        onZoom={(steps) => setCamera(zoomedBy(camera, steps))}
        style={{ height: Math.max(200, height - 400) }}
      >
        <View style={[StyleSheet.absoluteFill, CROSS]}>
          <Icon name="locate" size={40} color="accent" />
        </View>
      </MapFrame>
      <Column aria-live="polite">
        <Text kind="strong" center testID="pin-reading">
          {reading}
        </Text>
        {!allowed && (
          <FieldError>{`That is past the limit of ${distanceText(LIMITS.reachM, display)}.`}</FieldError>
        )}
      </Column>
      <Row style={{ justifyContent: 'center' }}>
        {NUDGES.map(({ deg, name }) => (
          <IconButton
            key={name}
            icon="arrow"
            label={`Move the pin ${name}`}
            style={{ transform: [{ rotate: `${deg}deg` }] }}
            onPress={() => nudge(deg)}
          />
        ))}
      </Row>
      <Text kind="small" center>
        Tap or drag the map. Natural Earth · GeoNames
      </Text>
    </Sheet>
  );
}
