import { withSpot } from '@/ui/page/routeParams';
import { SpotForm } from '@/ui/spots/SpotForm';

export default withSpot(SpotForm);
