import { forSpot } from '@/ui/page/linked';
import { SkyScreen } from '@/ui/sky/SkyScreen';

export default forSpot(SkyScreen);
