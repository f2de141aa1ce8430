/** The app's icons, imported one by one: the package's index would add 6 MB. */
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import { ArrowSquareOutIcon } from 'phosphor-react-native/src/icons/ArrowSquareOut';
import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleDashedIcon } from 'phosphor-react-native/src/icons/CircleDashed';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { CloudIcon } from 'phosphor-react-native/src/icons/Cloud';
import { CompassIcon } from 'phosphor-react-native/src/icons/Compass';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { CrosshairIcon } from 'phosphor-react-native/src/icons/Crosshair';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { LockIcon } from 'phosphor-react-native/src/icons/Lock';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { MountainsIcon } from 'phosphor-react-native/src/icons/Mountains';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { SlidersHorizontalIcon } from 'phosphor-react-native/src/icons/SlidersHorizontal';
import { SquaresFourIcon } from 'phosphor-react-native/src/icons/SquaresFour';
import { SunHorizonIcon } from 'phosphor-react-native/src/icons/SunHorizon';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { WindIcon } from 'phosphor-react-native/src/icons/Wind';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { XSquareIcon } from 'phosphor-react-native/src/icons/XSquare';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '@/theme/colors';
import { makeStyles } from './makeStyles';

const ICONS = {
  arrow: ArrowUpIcon,
  back: ArrowLeftIcon,
  bad: XSquareIcon,
  bell: BellIcon,
  clock: ClockIcon,
  close: XIcon,
  compass: CompassIcon,
  copy: CopyIcon,
  edit: PencilSimpleIcon,
  good: CheckCircleIcon,
  grid: SquaresFourIcon,
  import: DownloadSimpleIcon,
  info: WarningCircleIcon,
  link: ArrowSquareOutIcon,
  locate: CrosshairIcon,
  lock: LockIcon,
  map: MapTrifoldIcon,
  marginal: WarningIcon,
  minus: MinusIcon,
  moon: MoonIcon,
  next: CaretRightIcon,
  pin: MapPinIcon,
  plus: PlusIcon,
  previous: CaretLeftIcon,
  refresh: ArrowClockwiseIcon,
  settings: SlidersHorizontalIcon,
  share: ExportIcon,
  shield: ShieldCheckIcon,
  sun: SunHorizonIcon,
  thermal: MountainsIcon,
  tick: CheckIcon,
  trash: TrashIcon,
  unknown: CircleDashedIcon,
  weather: CloudIcon,
  wind: WindIcon,
  wrongSide: ProhibitIcon,
};

const useStyles = makeStyles(() => ({ icon: { flexShrink: 0 } }));

export type IconName = keyof typeof ICONS;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
  weight?: 'regular' | 'bold' | 'fill';
}

export function Icon({ name, size = 20, color = 'heading', weight = 'bold' }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const Glyph = ICONS[name];
  return <Glyph size={size} color={colors[color]} weight={weight} style={styles.icon} />;
}
