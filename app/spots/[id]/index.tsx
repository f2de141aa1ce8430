import { withSpot } from '@/ui/page/linked';
import { SpotScreen } from '@/ui/spots/SpotScreen';

export default withSpot(SpotScreen);
