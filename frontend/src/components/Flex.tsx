import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../theme/layout';

interface FlexProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the space that the siblings leave. */
  fill?: boolean;
  wrap?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  fill,
  wrap,
  style,
  ...props
}: FlexProps): ReactElement {
  const flexStyle: ViewStyle = {
    gap: gap && spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
    flexWrap: wrap ? 'wrap' : undefined,
  };
  return <View style={[flexStyle, style]} {...props} />;
}

export function Row({
  align = 'center',
  style,
  ...props
}: FlexProps): ReactElement {
  return (
    <Column
      align={align}
      style={[{ flexDirection: 'row' }, style]}
      {...props}
    />
  );
}
