import { useNavigation } from '@react-navigation/native';
import Flame from 'lucide-react-native/icons/flame';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { Row } from '../../components/Flex';
import { IconButton } from '../../components/IconButton';
import { OpenSessionBanner } from '../../components/OpenSessionBanner';
import { PillButton } from '../../components/Pill';
import { ScrollScreen } from '../../components/Screen';
import { useAppState } from '../../hooks/useApp';
import { selectStreak } from '../../store/selectors';
import { CurrentBookCard } from './CurrentBookCard';
import { HomeBanners, ReviewPrompt } from './HomeBanners';
import { TodayOverview } from './TodayOverview';

function HomeHeader(): ReactElement {
  const navigation = useNavigation();
  const streakLength = useAppState(state => selectStreak(state).current);
  return (
    <Row gap="sm">
      <Row fill>
        {streakLength > 0 && (
          <PillButton
            icon={Flame}
            tone="warning"
            label={String(streakLength)}
            accessibleName={`${streakLength}-day streak`}
            onPress={() => navigation.navigate('Tabs', { screen: 'History' })}
          />
        )}
      </Row>
      <IconButton
        icon={Search}
        label="Search notes"
        onPress={() => navigation.navigate('NoteSearch')}
      />
      <IconButton
        icon={Settings}
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </Row>
  );
}

export function HomeScreen(): ReactElement {
  return (
    <ScrollScreen
      hasTabBar
      header={
        <>
          <HomeHeader />
          <OpenSessionBanner />
        </>
      }
    >
      <HomeBanners />
      <TodayOverview />
      <CurrentBookCard />
      <ReviewPrompt />
    </ScrollScreen>
  );
}
