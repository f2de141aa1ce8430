import { HourlyScreen } from '@/ui/forecast/HourlyScreen';
import { withSpot } from '@/ui/page/linked';

export default withSpot(HourlyScreen);
