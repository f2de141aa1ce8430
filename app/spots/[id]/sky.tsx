import { withSpot } from '@/ui/page/linked';
import { SkyScreen } from '@/ui/sky/SkyScreen';

export default withSpot(SkyScreen);
