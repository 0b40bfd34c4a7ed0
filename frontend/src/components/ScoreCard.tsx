import type { Score } from '@reading-focus/domain/api/ai';
import { shouldSuggestRereading } from '@reading-focus/domain/checkIn';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { Banner } from './Banner';
import { Card } from './Card';
import { Column, Row } from './Flex';
import { ProgressRing, RING_FONT_SCALE_LIMIT } from './Progress';
import { Caption, Text } from './Text';

function ScoreRing({
  label,
  value,
}: {
  label: string;
  value: number;
}): ReactElement {
  return (
    <Column gap="xs" align="center">
      <ProgressRing
        fraction={value / 100}
        size={80}
        thickness={7}
        label={`${label}: ${value} out of 100`}
      >
        <Text
          variant="headlineSmall"
          maxFontSizeMultiplier={RING_FONT_SCALE_LIMIT}
        >
          {value}
        </Text>
      </ProgressRing>
      <Caption aria-hidden>{label}</Caption>
    </Column>
  );
}

export function ScoreCard({
  score,
  footnote,
}: {
  score: Score;
  footnote?: string;
}): ReactElement {
  return (
    <Card aria-live="polite">
      <Row justify="space-evenly" gap="lg" wrap>
        <ScoreRing label="Focus" value={score.focus} />
        <ScoreRing label="Comprehension" value={score.comprehension} />
      </Row>
      <Text>{score.feedback}</Text>
      {shouldSuggestRereading(score) && (
        <Banner icon={RotateCcw} title="Consider re-reading" />
      )}
      {footnote ? <Caption>{footnote}</Caption> : null}
    </Card>
  );
}
