import { withStand } from '@/ui/page/linked';
import { StandScreen } from '@/ui/stands/StandScreen';

export default withStand(StandScreen);
