import { withStand } from '@/ui/page/routeParams';
import { StandForm } from '@/ui/stands/StandForm';

export default withStand(StandForm);
