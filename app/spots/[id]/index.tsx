import { withSpot } from '@/ui/page/routeParams';
import { SpotScreen } from '@/ui/spots/SpotScreen';

export default withSpot(SpotScreen);
