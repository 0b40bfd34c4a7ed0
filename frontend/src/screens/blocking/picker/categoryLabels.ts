import type { AppCategory } from '@reading-focus/domain/blockRules';
import type { WebsiteCategory } from '@reading-focus/domain/blockRulesWebsites';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Gamepad from 'lucide-react-native/icons/gamepad-2';
import Headphones from 'lucide-react-native/icons/headphones';
import Images from 'lucide-react-native/icons/images';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Newspaper from 'lucide-react-native/icons/newspaper';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { Glyph } from '../../../components/Icon';

export const CATEGORY_LABELS: Record<
  AppCategory | WebsiteCategory,
  { title: string; icon: Glyph }
> = {
  audio: { title: 'Music and audio', icon: Headphones },
  game: { title: 'Games', icon: Gamepad },
  image: { title: 'Photos', icon: Images },
  maps: { title: 'Maps and travel', icon: MapPin },
  news: { title: 'News', icon: Newspaper },
  productivity: { title: 'Productivity', icon: Briefcase },
  shopping: { title: 'Shopping', icon: ShoppingBag },
  social: { title: 'Social', icon: MessageCircle },
  video: { title: 'Video', icon: Clapperboard },
};
