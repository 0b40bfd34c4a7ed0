import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Column, Row } from '../../components/Flex';
import { ProgressUnitChoice } from '../../components/ProgressField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { TextField, type TextFieldProps } from '../../components/TextField';
import { listOptions } from '../../utils/options';
import { FORMAT_LABELS } from './bookLabels';
import { CategoryField } from './CategoryField';
import type { BookFormState } from './useBookForm';

type TextFieldName =
  'title' | 'authors' | 'totalPages' | 'chapterCount' | 'chapterTitles';

const FORMAT_OPTIONS = listOptions(FORMAT_LABELS);

interface BookFormFieldsProps {
  form: BookFormState;
  /** The open session's check-in depends on the pages. */
  arePagesLocked?: boolean;
}

export function BookFormFields({
  form,
  arePagesLocked,
}: BookFormFieldsProps): ReactElement {
  const { values, errors, updateValues } = form;
  const { progressInput } = values;

  function bindField(name: TextFieldName): Partial<TextFieldProps> {
    return {
      value: values[name],
      error: errors[name],
      onChangeText: text => updateValues({ [name]: text }),
    };
  }

  return (
    <>
      <TextField label="Title" autoCapitalize="words" {...bindField('title')} />
      <TextField
        label="Author"
        placeholder="Separate several with commas"
        autoCapitalize="words"
        {...bindField('authors')}
      />
      <Column gap="xs">
        <Text variant="label" aria-hidden>
          Format
        </Text>
        <SegmentedControl
          isFormField
          label="Format"
          options={FORMAT_OPTIONS}
          value={values.format}
          onChange={format => updateValues({ format })}
        />
      </Column>
      {arePagesLocked ? (
        <Banner
          icon={Lock}
          tone="neutral"
          title="Pages are set at check-in"
          description="You can change them here again after this session."
        />
      ) : (
        <Column gap="xs">
          <Row gap="md" align="flex-start">
            <Column fill>
              <TextField
                label="Total pages"
                placeholder="Required"
                inputMode="numeric"
                {...bindField('totalPages')}
              />
            </Column>
            <Column fill>
              <TextField
                label={
                  progressInput.unit === 'percent'
                    ? 'Percent read'
                    : 'Current page'
                }
                placeholder="0"
                inputMode="numeric"
                value={progressInput.text}
                error={errors.progressInput}
                onChangeText={text =>
                  updateValues({ progressInput: { ...progressInput, text } })
                }
              />
            </Column>
          </Row>
          <ProgressUnitChoice
            format={values.format}
            value={progressInput}
            onChange={input => updateValues({ progressInput: input })}
          />
        </Column>
      )}
      <CategoryField
        value={values.category}
        error={errors.category}
        onChange={category => updateValues({ category })}
      />
      <TextField
        label="Chapter count"
        placeholder="Optional"
        inputMode="numeric"
        {...bindField('chapterCount')}
      />
      <TextField
        label="Chapter titles"
        placeholder="Optional. One title on each line."
        multiline
        {...bindField('chapterTitles')}
      />
    </>
  );
}
