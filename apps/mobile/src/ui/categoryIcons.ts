import type { Category } from '@tour-guide/contracts';
import type { LucideIcon } from 'lucide-react-native';
import Amphora from 'lucide-react-native/icons/amphora';
import Binoculars from 'lucide-react-native/icons/binoculars';
import Bridge from 'lucide-react-native/icons/bridge';
import Building from 'lucide-react-native/icons/building';
import Castle from 'lucide-react-native/icons/castle';
import ChessPawn from 'lucide-react-native/icons/chess-pawn';
import Church from 'lucide-react-native/icons/church';
import Drama from 'lucide-react-native/icons/drama';
import House from 'lucide-react-native/icons/house';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mountain from 'lucide-react-native/icons/mountain';
import Palette from 'lucide-react-native/icons/palette';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Star from 'lucide-react-native/icons/star';
import Store from 'lucide-react-native/icons/store';
import Trees from 'lucide-react-native/icons/trees';

export const CATEGORY_ICONS: Record<Category, LucideIcon> = {
  landmark: Star,
  museum: Landmark,
  worship: Church,
  castle: Castle,
  ruins: Amphora,
  monument: ChessPawn,
  artwork: Palette,
  plaque: ScrollText,
  building: Building,
  theater: Drama,
  square: LandPlot,
  market: Store,
  bridge: Bridge,
  park: Trees,
  nature: Mountain,
  viewpoint: Binoculars,
  settlement: House,
  other: MapPin,
};
