import { forSpot } from '@/ui/page/linked';
import { StandForm } from '@/ui/stands/StandForm';

export default forSpot(StandForm);
