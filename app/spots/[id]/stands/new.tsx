import { withSpot } from '@/ui/page/linked';
import { StandForm } from '@/ui/stands/StandForm';

export default withSpot(StandForm);
