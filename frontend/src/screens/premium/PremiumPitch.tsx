import {
  FREE_BOOK_COUNT,
  FREE_SUMMARIES_PER_DAY,
} from '@reading-focus/domain/limits';
import Crown from 'lucide-react-native/icons/crown';
import LibraryBig from 'lucide-react-native/icons/library-big';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { CardGroup } from '../../components/Card';
import { Column } from '../../components/Flex';
import { IconBadge } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';

/** A headline above the benefits of Premium. */
export function PremiumPitch({
  title,
  description,
}: {
  title: string;
  description: string;
}): ReactElement {
  return (
    <>
      <Column gap="sm" align="center">
        <IconBadge glyph={Crown} tone="warning" size="large" />
        <Text variant="headline" role="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {description}
        </Text>
      </Column>
      <CardGroup>
        <ListRow
          icon={LibraryBig}
          title="Unlimited books"
          description={`The free plan holds ${FREE_BOOK_COUNT}`}
        />
        <ListRow
          icon={Sparkles}
          title="Rewrites with no daily limit"
          description={`The free plan has ${FREE_SUMMARIES_PER_DAY} a day`}
        />
        <ListRow
          icon={MegaphoneOff}
          title="No ads"
          description="Straight back to your day"
        />
      </CardGroup>
    </>
  );
}
