import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { spacing } from '../theme/layout';
import { Card } from './Card';
import { Row } from './Flex';
import { Caption, Text } from './Text';

const MIN_TILE_WIDTH = 84;

interface StatTilesProps {
  stats: { label: string; value: string | number }[];
}

/** A row of figures that wraps when large text leaves no room. */
export function StatTiles({ stats }: StatTilesProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="sm" align="stretch" wrap>
      {stats.map(({ label, value }) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
        >
          <Text variant="headlineSmall" align="center" style={styles.value}>
            {value}
          </Text>
          <Caption align="center" maxFontSizeMultiplier={1.6}>
            {label}
          </Caption>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: 0,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  value: { fontSize: 20 },
});
