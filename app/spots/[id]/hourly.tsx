import { HourlyScreen } from '@/ui/forecast/HourlyScreen';
import { forSpot } from '@/ui/page/linked';

export default forSpot(HourlyScreen);
