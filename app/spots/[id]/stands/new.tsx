import { withSpot } from '@/ui/page/routeParams';
import { StandForm } from '@/ui/stands/StandForm';

export default withSpot(StandForm);
