/** A map's labels, as the app's own text over it: any script draws, and red mode holds. */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { MapCamera, Size } from '@/core/map/camera';
import { LABEL_EM, placeLabels, type Box } from '@/core/map/labels';
import type { Overlay } from '@/core/map/overlay';
import { TYPE } from '@/theme';
import { Text } from '../components/Text';
import { makeStyles } from '../components/makeStyles';

/** Any larger, they would hide the cone. What they say is also on the page, at full size. */
const fontSizeAt = (textScale: number) => TYPE.small.size * Math.min(textScale, 1.25);

const useStyles = makeStyles(({ colors, textScale }) => {
  const fontSize = fontSizeAt(textScale);
  const width = LABEL_EM.widest * fontSize;
  return {
    layer: { pointerEvents: 'none' },
    slot: { position: 'absolute', width, marginLeft: -width / 2, alignItems: 'center' },
    label: {
      fontSize,
      lineHeight: LABEL_EM.line * fontSize,
      paddingHorizontal: LABEL_EM.padding * fontSize,
    },
    // Not opaque: a sector's arc must not seem to end at a label.
    backing: { borderRadius: 4, opacity: 0.65, backgroundColor: colors.land },
  };
});

function Label({ text, x, top }: { text: string; x: number; top: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.slot, { left: x, top }]}>
      <View>
        <View style={[StyleSheet.absoluteFill, styles.backing]} />
        <Text kind="small" color="heading" center allowFontScaling={false} style={styles.label}>
          {text}
        </Text>
      </View>
    </View>
  );
}

interface Props {
  overlay: Overlay;
  camera: MapCamera;
  /** Where the buttons lie, which no label may slip under. */
  controls: (frame: Size) => Box[];
}

export function MapLabels({ overlay, camera, controls }: Props) {
  const styles = useStyles();
  const { textScale } = useTheme();
  const [frame, setFrame] = useState<Size | null>(null);
  const fontSize = fontSizeAt(textScale);
  const placed = frame ? placeLabels(overlay, camera, frame, fontSize, controls(frame)) : [];
  return (
    <View
      aria-hidden
      testID="map-labels"
      style={[StyleSheet.absoluteFill, styles.layer]}
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
    >
      {placed.map(({ index, text, left, top, width }) => (
        <Label key={index} text={text} x={left + width / 2} top={top} />
      ))}
    </View>
  );
}
