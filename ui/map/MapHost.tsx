/** MapLibre Native. The archive is read from a file, since Android cannot seek inside its APK. */
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import {
  Camera,
  GeoJSONSource,
  Layer,
  Map,
  type LayerProps,
  type LngLat,
} from '@maplibre/maplibre-react-native';
import { useAssets } from 'expo-asset';
import { useEffect } from 'react';
import WORLD from '@/assets/map/world.pmtiles';
import type { HostProps } from './host';
import { SHAPES, overlayLayers } from './layers';
import { mapStyle } from './style';

const cameraAt = ([lon, lat]: LngLat, zoom: number) => ({ centre: { lat, lon }, zoom });

export default function MapHost(props: HostProps) {
  const { colors, camera, shapes, onCamera, onMove, onFail } = props;
  const [assets, error] = useAssets([WORLD, Figtree_600SemiBold]);
  useEffect(() => error && onFail(), [error, onFail]);
  const [tiles, font] = assets?.map(({ localUri }) => localUri) ?? [];
  const style =
    tiles && font && mapStyle(colors, { type: 'vector', url: `pmtiles://${tiles}` }, font);
  const layers = overlayLayers(colors) as LayerProps[];
  if (!style) return null;

  const view = { center: [camera.centre.lon, camera.centre.lat] as LngLat, zoom: camera.zoom };
  const movable = onCamera !== undefined;
  const moveTo = (to: LngLat, zoom: number) => {
    onMove?.(cameraAt(to, zoom));
    onCamera?.(cameraAt(to, zoom));
  };
  return (
    <Map
      testID="map"
      mapStyle={style}
      androidView="texture"
      dragPan={movable}
      touchZoom={movable}
      doubleTapZoom={false}
      doubleTapHoldZoom={false}
      touchRotate={false}
      touchPitch={false}
      compass={false}
      logo={false}
      attribution={false}
      onPress={({ nativeEvent }) => moveTo(nativeEvent.lngLat, camera.zoom)}
      // Not `onCamera`: setting the camera in the middle of a drag would end the drag.
      onRegionIsChanging={({ nativeEvent }) =>
        nativeEvent.userInteraction && onMove?.(cameraAt(nativeEvent.center, nativeEvent.zoom))
      }
      onRegionDidChange={({ nativeEvent }) =>
        nativeEvent.userInteraction && moveTo(nativeEvent.center, nativeEvent.zoom)
      }
      onDidFailLoadingMap={onFail}
    >
      <Camera initialViewState={view} {...view} duration={0} />
      <GeoJSONSource id={SHAPES} data={shapes}>
        {layers.map((layer) => (
          <Layer key={layer.id} {...layer} />
        ))}
      </GeoJSONSource>
    </Map>
  );
}
