import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useAction } from '../hooks/useAction';
import { useApp } from '../hooks/useApp';
import { Button } from './Button';
import { Row } from './Flex';

export function LegalLinks(): ReactElement {
  const { backend } = useApp().services;
  const opening = useAction((page: 'terms' | 'privacy') =>
    Linking.openURL(backend.getLegalUrl(page)),
  );
  return (
    <Row justify="center" wrap>
      <Button
        variant="link"
        label="Terms of Use"
        onPress={() => opening.run('terms')}
      />
      <Button
        variant="link"
        label="Privacy Policy"
        onPress={() => opening.run('privacy')}
      />
    </Row>
  );
}
