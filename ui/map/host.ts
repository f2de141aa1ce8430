import type { MapCamera } from '@/core/map/camera';
import type { Overlay } from '@/core/map/overlay';
import type { Colors } from '@/theme/colors';

/** What the native and the web host both take. Neither turns or tilts: north is always up. */
export interface HostProps {
  colors: Colors;
  camera: MapCamera;
  shapes: Overlay['shapes'];
  /** Makes the map movable. A tap moves the centre to where it landed. */
  onCamera?: (camera: MapCamera) => void;
  /** Where the user is putting the camera: at a tap, and all through a drag. */
  onMove?: (camera: MapCamera) => void;
  onFail: () => void;
}
