import { withStand } from '@/ui/page/linked';
import { StandForm } from '@/ui/stands/StandForm';

export default withStand(StandForm);
