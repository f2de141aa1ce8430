/** A map with its scale bar and zoom buttons. It loads lazily, and a failure stays inside it. */
import { Suspense, lazy, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import { scaleBar, type MapCamera, type Size } from '@/core/map/camera';
import type { Box } from '@/core/map/labels';
import type { Overlay } from '@/core/map/overlay';
import { useDisplay } from '@/state/settings';
import { RADIUS, TARGET } from '@/theme';
import { a11yImage } from '../components/Box';
import { IconButton } from '../components/Button';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { Text } from '../components/Text';
import { makeStyles } from '../components/makeStyles';
import type { HostProps } from './host';
import { MapLabels } from './MapLabels';

const MapHost = lazy(() => import('./MapHost'));

const SCALE_PT = 70;

interface Props extends Omit<HostProps, 'colors' | 'shapes' | 'onFail'> {
  overlay: Overlay;
  /** Where a drag has the map at this moment. `camera` follows only when it ends. */
  dragged?: MapCamera | null;
  /** What the map shows, for a screen reader. */
  description: string;
  /** False holds the map back, for one that is still far off screen. */
  wanted?: boolean;
  /** Where the caller lays controls of its own over the map. */
  covered?: (frame: Size) => Box[];
  onZoom: (steps: number) => void;
  style: ViewStyle;
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    backgroundColor: colors.land,
  },
  failure: { padding: 24 },
  still: { pointerEvents: 'none' },
  zoomIn: { position: 'absolute', top: 4, right: 4 },
  zoomOut: { position: 'absolute', bottom: 4, right: 4 },
  north: { position: 'absolute', top: 8, left: 10, pointerEvents: 'none' },
  scale: { position: 'absolute', left: 10, bottom: 8, pointerEvents: 'none' },
  bar: { height: 6, borderWidth: 2, borderTopWidth: 0, borderColor: colors.heading },
}));

export function MapFrame(props: Props) {
  const { dragged, overlay, description, wanted = true, covered, onZoom, style, ...host } = props;
  const styles = useStyles();
  const { colors, textScale } = useTheme();
  const [failed, setFailed] = useState(false);
  const onFail = () => setFailed(true);
  const shown = dragged ?? props.camera;
  const scale = scaleBar(shown, SCALE_PT, useDisplay());
  const controls = ({ width, height }: Size) => {
    const [button, line] = [TARGET + 4, 14 + 16 * textScale];
    return [
      ...(covered?.({ width, height }) ?? []),
      { left: 0, top: 0, width: 10 + 24 * textScale, height: line },
      { left: 0, top: height - line, width: 10 + SCALE_PT, height: line },
      { left: width - button, top: 0, width: button, height: button },
      { left: width - button, top: height - button, width: button, height: button },
    ];
  };
  const failure = () => (
    <Text kind="note" center style={styles.failure}>
      The map could not be drawn. Everything on it is also given in words.
    </Text>
  );
  return (
    <View style={[styles.frame, style]}>
      <ErrorBoundary fallback={failure}>
        {failed ? (
          failure()
        ) : (
          <>
            <View
              {...a11yImage(description)}
              style={[StyleSheet.absoluteFill, !props.onCamera && styles.still]}
            >
              {wanted && (
                <Suspense>
                  <MapHost {...host} shapes={overlay.shapes} colors={colors} onFail={onFail} />
                  <MapLabels overlay={overlay} camera={shown} controls={controls} />
                </Suspense>
              )}
            </View>
            <Text aria-hidden kind="small" color="heading" style={styles.north}>
              N ↑
            </Text>
            <View aria-hidden style={styles.scale}>
              <Text kind="small" color="heading">
                {scale.text}
              </Text>
              <View style={[styles.bar, { width: scale.widthPt }]} />
            </View>
            <IconButton
              icon="plus"
              label="Zoom in"
              style={styles.zoomIn}
              onPress={() => onZoom(1)}
            />
            <IconButton
              icon="minus"
              label="Zoom out"
              style={styles.zoomOut}
              onPress={() => onZoom(-1)}
            />
          </>
        )}
      </ErrorBoundary>
    </View>
  );
}
