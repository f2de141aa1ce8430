import { forStand } from '@/ui/page/linked';
import { ScoreScreen } from '@/ui/score/ScoreScreen';

export default forStand(ScoreScreen);
