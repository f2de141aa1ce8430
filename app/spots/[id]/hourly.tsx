import { HourlyScreen } from '@/ui/forecast/HourlyScreen';
import { withSpot } from '@/ui/page/routeParams';

export default withSpot(HourlyScreen);
