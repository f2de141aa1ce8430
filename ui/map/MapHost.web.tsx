/** MapLibre GL JS. The archive is fetched whole, and only once a tile is needed. */
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Asset } from 'expo-asset';
import {
  Map,
  addProtocol,
  setWorkerUrl,
  type GeoJSONSource,
  type LngLat,
  type StyleSpecification,
} from 'maplibre-gl';
import { PMTiles, Protocol } from 'pmtiles';
import { useEffect, useEffectEvent, useRef } from 'react';
import WORLD from '@/assets/map/world.pmtiles';
import type { HostProps } from './host';
import { SHAPES, overlayLayers } from './layers';
import { LAST_TILE_ZOOM, mapStyle } from './style';

const urlOf = (asset: number) => new URL(Asset.fromModule(asset).uri, location.href).href;

let archive: Promise<ArrayBuffer> | undefined;
const protocol = new Protocol();
protocol.add(
  new PMTiles({
    getKey: () => 'world',
    async getBytes(offset, length) {
      archive ??= fetch(urlOf(WORLD)).then((reply) => reply.arrayBuffer());
      return { data: (await archive).slice(offset, offset + length) };
    },
  }),
);
addProtocol('pmtiles', protocol.tile);
setWorkerUrl('/maplibre/maplibre-gl-worker.mjs');

function styleFor({ colors, shapes }: HostProps) {
  const tiles = ['pmtiles://world/{z}/{x}/{y}'];
  const base = mapStyle(
    colors,
    { type: 'vector', tiles, maxzoom: LAST_TILE_ZOOM },
    urlOf(Figtree_600SemiBold),
  );
  return {
    ...base,
    sources: { ...base.sources, [SHAPES]: { type: 'geojson', data: shapes } },
    layers: [...base.layers, ...overlayLayers(colors)],
  } as StyleSpecification;
}

const cameraOf = (map: Map, { lat, lng } = map.getCenter()) => ({
  centre: { lat, lon: lng },
  zoom: map.getZoom(),
});

export default function MapHost(props: HostProps) {
  const { colors, shapes, camera } = props;
  const {
    centre: { lat, lon },
    zoom,
  } = camera;
  const container = useRef<HTMLDivElement>(null);
  const map = useRef<Map>(null);

  const draw = useEffectEvent(
    () => void map.current?.getSource<GeoJSONSource>(SHAPES)?.setData(shapes),
  );
  const moved = useEffectEvent((on: Map, to?: LngLat) => props.onCamera?.(cameraOf(on, to)));
  const moving = useEffectEvent((on: Map, to?: LngLat) => props.onMove?.(cameraOf(on, to)));
  const create = useEffectEvent((element: HTMLElement) => {
    const created = new Map({
      container: element,
      style: styleFor(props),
      center: [lon, lat],
      zoom,
      interactive: props.onCamera !== undefined,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
      keyboard: false,
      doubleClickZoom: false,
      fadeDuration: 0,
    });
    created.touchZoomRotate.disableRotation();
    // The frame around the map speaks for it, and its buttons serve the keyboard.
    created.getCanvas().tabIndex = -1;
    return created;
  });

  useEffect(() => {
    if (!container.current) return;
    const created = (map.current = create(container.current));
    created.on('style.load', () => draw());
    created.on('click', ({ lngLat }) => {
      moving(created, lngLat);
      moved(created, lngLat);
    });
    // Only a gesture has an `originalEvent`.
    created.on('move', ({ originalEvent }) => originalEvent && moving(created));
    // Also after a jump: near a pole the map stops short, and the pin is what lies under the cross.
    for (const event of ['load', 'moveend'] as const) created.on(event, () => moved(created));
    return () => created.remove();
  }, [colors]);
  useEffect(() => draw(), [shapes]);
  useEffect(() => {
    // The map's own reports come back here late, and in mid-drag would pull it back.
    if (!map.current?.isMoving()) map.current?.jumpTo({ center: [lon, lat], zoom });
  }, [lat, lon, zoom]);

  return (
    <div
      ref={container}
      data-testid="map"
      style={{ position: 'absolute', inset: 0, overflow: 'hidden', touchAction: 'none' }}
    />
  );
}
