import Sparkles from 'lucide-react-native/icons/sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useApp } from '../hooks/useApp';
import { trackEvent } from '../store/analytics';
import type { SummaryFailure } from '../store/summary';
import { Banner } from './Banner';
import { Button } from './Button';
import { Card } from './Card';
import { Row } from './Flex';
import { Caption, SectionLabel, Text } from './Text';

export interface Summary {
  text: string;
  isAccepted: boolean;
}

interface SummaryCardProps {
  summary: Summary;
  /** Receives null when the user keeps only their own text. */
  onChange: (summary: Summary | null) => void;
}

/** An AI rewrite, to accept or decline. */
export function SummaryCard({
  summary,
  onChange,
}: SummaryCardProps): ReactElement {
  const app = useApp();

  function acceptSummary(): void {
    onChange({ ...summary, isAccepted: true });
    trackEvent(app, 'summary_accepted');
  }

  return (
    <Card isTinted aria-live="polite">
      <SectionLabel>
        {summary.isAccepted ? 'Summary' : 'Suggested summary'}
      </SectionLabel>
      <Text>{summary.text}</Text>
      <Caption>Your own words are saved either way.</Caption>
      <Row wrap>
        <Button
          fill
          variant="quiet"
          label={summary.isAccepted ? 'Remove summary' : 'Keep my own'}
          onPress={() => onChange(null)}
        />
        {!summary.isAccepted && (
          <Button
            fill
            variant="link"
            label="Use this summary"
            onPress={acceptSummary}
          />
        )}
      </Row>
    </Card>
  );
}

export function SummaryFailureBanner({
  failure,
  onUpgrade,
}: {
  failure: SummaryFailure;
  onUpgrade?: () => void;
}): ReactElement {
  return failure === 'limitReached' ? (
    <Banner
      icon={Sparkles}
      title="You've used today's free rewrite"
      description="There is another tomorrow. Premium has no daily limit."
      action={onUpgrade && { label: 'Upgrade', onPress: onUpgrade }}
    />
  ) : (
    <Banner
      icon={WifiOff}
      title="Couldn't rewrite your note"
      description="Your own words are safe. Try again in a moment."
    />
  );
}
