import { withSpot } from '@/ui/page/routeParams';
import { SkyScreen } from '@/ui/sky/SkyScreen';

export default withSpot(SkyScreen);
