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
import { IconHeading } from '../../components/IconHeading';
import { ListRow } from '../../components/ListRow';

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
      <IconHeading
        icon={Crown}
        tone="warning"
        title={title}
        titleVariant="headline"
        description={description}
      />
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
