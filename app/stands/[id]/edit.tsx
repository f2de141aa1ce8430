import { forStand } from '@/ui/page/linked';
import { StandForm } from '@/ui/stands/StandForm';

export default forStand(StandForm);
