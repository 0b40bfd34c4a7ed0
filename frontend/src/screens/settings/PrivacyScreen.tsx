import Camera from 'lucide-react-native/icons/camera';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Search from 'lucide-react-native/icons/search';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { LegalLinks } from '../../components/LegalLinks';
import { ListRow } from '../../components/ListRow';
import { ScrollScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SettingsGroup } from '../../components/SettingsGroup';

export function PrivacyScreen(): ReactElement {
  return (
    <ScrollScreen header={<ScreenHeader title="Privacy" />}>
      <SettingsGroup title="Never sent">
        <ListRow
          icon={Lock}
          title="What you lock"
          description="The apps and websites you choose, and what you do in them."
        />
        <ListRow
          icon={Camera}
          title="What the camera sees"
          description="Barcodes are read on your phone."
        />
      </SettingsGroup>
      <SettingsGroup title="Sent to our server">
        <ListRow
          icon={Sparkles}
          title="A note you score or rewrite"
          description="For a score, the book's title, authors, pages and ticked chapters go with it. The request isn't stored or logged."
        />
        <ListRow
          icon={Search}
          title="Book searches and scanned ISBNs"
          description="They aren't saved to your account."
        />
        <ListRow
          icon={RefreshCw}
          title="Your library, if you sign in"
          description="Books, notes, sessions and settings sync to your account, along with proof of a subscription. A guest's stay here."
        />
        <ListRow
          icon={ChartColumn}
          title="Usage analytics, unless you turn them off"
          description="Which screens and features are used, with nothing that names you and nothing you typed."
        />
      </SettingsGroup>
      <LegalLinks />
    </ScrollScreen>
  );
}
