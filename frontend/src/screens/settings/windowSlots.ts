import type { WindowSlot } from '@reading-focus/domain/records';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { Glyph } from '../../components/Icon';

export const WINDOW_SLOTS: Record<WindowSlot, { label: string; icon: Glyph }> =
  {
    morning: { label: 'Morning', icon: Sunrise },
    afternoon: { label: 'Afternoon', icon: Sun },
    evening: { label: 'Evening', icon: Moon },
  };
