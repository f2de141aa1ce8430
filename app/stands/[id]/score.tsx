import { withStand } from '@/ui/page/linked';
import { ScoreScreen } from '@/ui/score/ScoreScreen';

export default withStand(ScoreScreen);
