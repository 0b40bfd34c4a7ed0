import type { AuthProvider } from '@reading-focus/domain/api/auth';
import { use, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { HapticPressable } from '../../components/HapticPressable';
import { Text } from '../../components/Text';
import { radius, spacing } from '../../theme/layout';
import { ColorSchemeContext } from '../../theme/themeContext';

/** The labels, colours and logos are fixed by each provider's brand rules, so they are not theme tokens. */
const BRANDS = {
  apple: {
    label: 'Continue with Apple',
    light: {
      backgroundColor: '#000000',
      borderColor: '#000000',
      color: '#FFFFFF',
    },
    dark: {
      backgroundColor: '#FFFFFF',
      borderColor: '#FFFFFF',
      color: '#000000',
    },
    Logo: AppleLogo,
  },
  google: {
    label: 'Continue with Google',
    light: {
      backgroundColor: '#FFFFFF',
      borderColor: '#747775',
      color: '#1F1F1F',
    },
    dark: {
      backgroundColor: '#131314',
      borderColor: '#8E918F',
      color: '#E3E3E3',
    },
    Logo: GoogleLogo,
  },
};

function AppleLogo({ color }: { color: string }): ReactElement {
  return (
    <Svg width={20} height={20} viewBox="0 0 24 24">
      <Path
        fill={color}
        d="M12.2 6.9c-1 0-2.4-1.1-4-1C5.1 5.9 2.2 8.5 2.2 13.3c0 4.9 3.5 10.7 6.2 10.7 1.5-.1 2.1-1 3.9-1s2.4 1 4 1c2.4-.1 4.5-4.1 5.3-6.4-4-1.8-4.3-7.1-.6-9.4-1.4-2.1-3.6-2.3-4.4-2.4-2-.1-3.5 1.1-4.4 1.1ZM16.8 0c-2.7.1-5.2 2.8-4.8 5.5 2.8.2 5.1-2.7 4.8-5.5Z"
      />
    </Svg>
  );
}

function GoogleLogo(): ReactElement {
  return (
    <Svg
      width={20}
      height={20}
      viewBox="0 0 24 24"
      fill="none"
      strokeWidth={4.7}
    >
      <Path stroke="#EA4335" d="M18.5 4.87A9.65 9.65 0 0 0 3.4 7.62" />
      <Path stroke="#FBBC05" d="M3.4 7.62a9.65 9.65 0 0 0 0 8.76" />
      <Path stroke="#34A853" d="M3.4 16.38a9.65 9.65 0 0 0 14.8 3.01" />
      <Path stroke="#4285F4" d="M18.2 19.39a9.65 9.65 0 0 0 3.45-7.19H12" />
    </Svg>
  );
}

interface ProviderButtonProps {
  provider: AuthProvider;
  isLoading: boolean;
  onPress: () => void;
}

export function ProviderButton({
  provider,
  isLoading,
  onPress,
}: ProviderButtonProps): ReactElement {
  const { label, Logo, ...schemes } = BRANDS[provider];
  const { color, ...containerColors } = schemes[use(ColorSchemeContext)];
  return (
    <HapticPressable
      aria-label={label}
      aria-busy={isLoading}
      onPress={onPress}
      style={[styles.button, containerColors]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <Logo color={color} />
      )}
      <Text variant="button" style={{ color }}>
        {label}
      </Text>
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.button,
    borderWidth: 1,
  },
});
