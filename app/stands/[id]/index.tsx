import { withStand } from '@/ui/page/routeParams';
import { StandScreen } from '@/ui/stands/StandScreen';

export default withStand(StandScreen);
