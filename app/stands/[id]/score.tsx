import { withStand } from '@/ui/page/routeParams';
import { ScoreScreen } from '@/ui/score/ScoreScreen';

export default withStand(ScoreScreen);
