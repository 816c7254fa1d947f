import { CATEGORY_GRADIENTS } from '@debei/core/category-gradients';
import type { Category, Mood, PlaceType } from '@debei/core/vocabulary';
import type { LucideIcon } from 'lucide-react-native';
import Beer from 'lucide-react-native/icons/beer';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Dices from 'lucide-react-native/icons/dices';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Drama from 'lucide-react-native/icons/drama';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Martini from 'lucide-react-native/icons/martini';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Music from 'lucide-react-native/icons/music';
import Sofa from 'lucide-react-native/icons/sofa';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Tent from 'lucide-react-native/icons/tent';
import Utensils from 'lucide-react-native/icons/utensils';
import Volleyball from 'lucide-react-native/icons/volleyball';

export interface Motif {
  icon: LucideIcon;
  /** From dark to bright. The dark end also fills map pins, under a white icon. */
  gradient: readonly [string, string];
}

export const categoryMotifs: Record<Category, Motif> = {
  concert: { icon: Music, gradient: CATEGORY_GRADIENTS.concert },
  festival: { icon: Tent, gradient: CATEGORY_GRADIENTS.festival },
  sport: { icon: Volleyball, gradient: CATEGORY_GRADIENTS.sport },
  theatre: { icon: Drama, gradient: CATEGORY_GRADIENTS.theatre },
  nightlife: { icon: MoonStar, gradient: CATEGORY_GRADIENTS.nightlife },
  games: { icon: Dices, gradient: CATEGORY_GRADIENTS.games },
  food: { icon: Utensils, gradient: CATEGORY_GRADIENTS.food },
  culture: { icon: Landmark, gradient: CATEGORY_GRADIENTS.culture },
  other: { icon: Sparkles, gradient: CATEGORY_GRADIENTS.other },
};

/** A place wears the colours of what usually happens there. */
export const placeMotifs: Record<PlaceType, Motif> = {
  sports_field: categoryMotifs.sport,
  restaurant: categoryMotifs.food,
  cinema: { ...categoryMotifs.culture, icon: Clapperboard },
  club: { ...categoryMotifs.nightlife, icon: Disc3 },
  bar: { ...categoryMotifs.concert, icon: Martini },
  theatre: categoryMotifs.theatre,
  other: { ...categoryMotifs.other, icon: MapPin },
};

export const moodIcons: Record<Mood, LucideIcon> = {
  sport: Volleyball,
  games: Dices,
  food: Utensils,
  drinks: Beer,
  culture: Landmark,
  chill: Sofa,
};

/** Behind white text on the Friends tab, in both schemes. */
export const freeGradients = {
  asking: ['#8A3A0C', '#B85216'],
  free: ['#1C5527', '#2E7D3D'],
} as const;
