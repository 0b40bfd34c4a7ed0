import type { SiteInputError } from '@reading-focus/domain/blockRulesSiteInput';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/Flex';
import { TextField } from '../../../components/TextField';

const ERROR_MESSAGES: Record<SiteInputError, string> = {
  empty: 'Type or paste a website first.',
  multipleSites: 'Add one website at a time.',
  missingSuffix: 'Include the ending, such as .com or .org.',
  invalid: 'That isn’t a website address. Try one like reddit.com.',
};

interface SiteFieldProps {
  value: string;
  error: SiteInputError | null;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function SiteField({
  error,
  onSubmit,
  ...props
}: SiteFieldProps): ReactElement {
  return (
    <Row gap="sm" align="flex-start">
      <Column fill>
        <TextField
          {...props}
          label="Website address"
          isLabelHidden
          placeholder="Website address"
          error={error && ERROR_MESSAGES[error]}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          submitBehavior="submit"
          onSubmitEditing={onSubmit}
        />
      </Column>
      <Button label="Add" icon={Plus} variant="secondary" onPress={onSubmit} />
    </Row>
  );
}
