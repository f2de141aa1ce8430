import { forSpot } from '@/ui/page/linked';
import { SpotScreen } from '@/ui/spots/SpotScreen';

export default forSpot(SpotScreen);
