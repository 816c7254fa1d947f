import { lookOf, type Subject } from '@debei/core/subjects';
import type { Category, PlaceType } from '@debei/core/vocabulary';
import type { LucideIcon } from 'lucide-react-native';
import Basketball from 'lucide-react-native/icons/basketball';
import Beer from 'lucide-react-native/icons/beer';
import Bike from 'lucide-react-native/icons/bike';
import BookOpen from 'lucide-react-native/icons/book-open';
import Cake from 'lucide-react-native/icons/cake';
import ChessKnight from 'lucide-react-native/icons/chess-knight';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Coffee from 'lucide-react-native/icons/coffee';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import FerrisWheel from 'lucide-react-native/icons/ferris-wheel';
import Flame from 'lucide-react-native/icons/flame';
import Flower from 'lucide-react-native/icons/flower';
import Football from 'lucide-react-native/icons/football';
import Footprints from 'lucide-react-native/icons/footprints';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Ghost from 'lucide-react-native/icons/ghost';
import Guitar from 'lucide-react-native/icons/guitar';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Mountain from 'lucide-react-native/icons/mountain';
import Palette from 'lucide-react-native/icons/palette';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import PersonSwimming from 'lucide-react-native/icons/person-swimming';
import Piano from 'lucide-react-native/icons/piano';
import Pizza from 'lucide-react-native/icons/pizza';
import Presentation from 'lucide-react-native/icons/presentation';
import Spade from 'lucide-react-native/icons/spade';
import SportShoe from 'lucide-react-native/icons/sport-shoe';
import Store from 'lucide-react-native/icons/store';
import TableTennis from 'lucide-react-native/icons/table-tennis';
import TennisBall from 'lucide-react-native/icons/tennis-ball';
import TreePine from 'lucide-react-native/icons/tree-pine';
import Trophy from 'lucide-react-native/icons/trophy';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import Volleyball from 'lucide-react-native/icons/volleyball';
import Wine from 'lucide-react-native/icons/wine';
import { categoryMotifs, placeMotifs, type Motif } from './motifs';

const ICONS: Record<Subject, LucideIcon> = {
  birthday: Cake,
  christmas: TreePine,
  carnival: VenetianMask,
  halloween: Ghost,
  tableTennis: TableTennis,
  tennis: TennisBall,
  basketball: Basketball,
  volleyball: Volleyball,
  football: Football,
  cycling: Bike,
  swimming: PersonSwimming,
  hiking: Mountain,
  running: SportShoe,
  yoga: Flower,
  fitness: Dumbbell,
  walk: Footprints,
  chess: ChessKnight,
  cards: Spade,
  quiz: CircleQuestionMark,
  gaming: Gamepad2,
  contest: Trophy,
  film: Clapperboard,
  reading: BookOpen,
  microphone: MicVocal,
  art: Palette,
  talk: Presentation,
  piano: Piano,
  guitar: Guitar,
  disco: Disc3,
  funfair: FerrisWheel,
  market: Store,
  barbecue: Flame,
  pizza: Pizza,
  wine: Wine,
  beer: Beer,
  coffee: Coffee,
  party: PartyPopper,
};

export function eventMotif(title: string, category: Category): Motif {
  const { subject, gradient } = lookOf(title, category);
  return { icon: subject ? ICONS[subject] : categoryMotifs[category].icon, gradient };
}

/** A sports field's name may tell its sport. Most are for football. */
export function placeMotif(name: string, type: PlaceType): Motif {
  if (type !== 'sports_field') return placeMotifs[type];
  return { ...placeMotifs[type], icon: ICONS[lookOf(name, 'sport').subject ?? 'football'] };
}
