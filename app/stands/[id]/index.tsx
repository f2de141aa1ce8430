import { forStand } from '@/ui/page/linked';
import { StandScreen } from '@/ui/stands/StandScreen';

export default forStand(StandScreen);
