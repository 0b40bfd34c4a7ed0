import {
  getCategoryKey,
  type CategoryGroup,
} from '@reading-focus/domain/books';
import type { ReactElement } from 'react';
import { Column } from '../../components/Flex';
import { PillChoice } from '../../components/Pill';
import { TextField } from '../../components/TextField';
import { useAppState } from '../../hooks/useApp';
import { selectCategoryGroups } from '../../store/selectors';

const COMMON_CATEGORIES = ['Fiction', 'Non-fiction', 'Study'];
const MAX_SUGGESTION_COUNT = 8;

/** The user's own categories, largest first, and then the common ones. */
function listSuggestions(groups: CategoryGroup[]): string[] {
  const usedCategories = [...groups]
    .sort((a, b) => b.books.length - a.books.length)
    .map(group => group.category)
    .filter(Boolean);
  const unusedCategories = COMMON_CATEGORIES.filter(
    common =>
      !usedCategories.some(
        used => getCategoryKey(used) === getCategoryKey(common),
      ),
  );
  return [...usedCategories, ...unusedCategories].slice(
    0,
    MAX_SUGGESTION_COUNT,
  );
}

interface CategoryFieldProps {
  value: string;
  error?: string;
  onChange: (category: string) => void;
}

export function CategoryField({
  value,
  error,
  onChange,
}: CategoryFieldProps): ReactElement {
  const suggestions = listSuggestions(useAppState(selectCategoryGroups));
  return (
    <Column gap="xs">
      <TextField
        label="Category"
        placeholder="Optional"
        autoCapitalize="words"
        value={value}
        error={error}
        onChangeText={onChange}
      />
      <PillChoice
        label="Suggested categories"
        options={suggestions.map(category => ({
          value: category,
          label: category,
        }))}
        value={value}
        onChange={onChange}
      />
    </Column>
  );
}
