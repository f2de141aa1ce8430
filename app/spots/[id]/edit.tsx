import { withSpot } from '@/ui/page/linked';
import { SpotForm } from '@/ui/spots/SpotForm';

export default withSpot(SpotForm);
