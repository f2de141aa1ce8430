import { forSpot } from '@/ui/page/linked';
import { SpotForm } from '@/ui/spots/SpotForm';

export default forSpot(SpotForm);
