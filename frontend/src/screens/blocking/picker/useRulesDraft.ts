import {
  decodeBlockRules,
  EMPTY_BLOCK_RULES,
  encodeBlockRules,
  type BlockRules,
} from '@reading-focus/domain/blockRules';
import {
  parseSiteInput,
  type SiteInputError,
} from '@reading-focus/domain/blockRulesSiteInput';
import { useCallback, useState } from 'react';
import type { AppSelection } from '../../../services/device/appBlocker';

export type SetRule = <Field extends keyof BlockRules>(
  field: Field,
  value: BlockRules[Field][number],
  isSelected: boolean,
) => void;

interface RulesDraft {
  initialRules: BlockRules;
  rules: BlockRules;
  hasChanges: boolean;
  siteInput: string;
  siteError: SiteInputError | null;
  setRule: SetRule;
  changeSiteInput: (text: string) => void;
  /** Adds the typed site and returns the new rules, or sets `siteError` and returns null. */
  submitSiteInput: () => BlockRules | null;
}

/** Keeps the list sorted, so that equal rules encode to equal tokens. */
function updateRules(
  rules: BlockRules,
  field: keyof BlockRules,
  value: string,
  isSelected: boolean,
): BlockRules {
  const otherValues = rules[field].filter(entry => entry !== value);
  return {
    ...rules,
    [field]: isSelected ? [...otherValues, value].sort() : otherValues,
  };
}

export function useRulesDraft(
  initialSelection: AppSelection | null,
): RulesDraft {
  const [initialRules] = useState(() =>
    initialSelection
      ? decodeBlockRules(initialSelection.selectionToken)
      : EMPTY_BLOCK_RULES,
  );
  const [rules, setRules] = useState(initialRules);
  const [siteInput, setSiteInput] = useState('');
  const [siteError, setSiteError] = useState<SiteInputError | null>(null);

  const setRule = useCallback<SetRule>((field, value, isSelected) => {
    setRules(current => updateRules(current, field, value, isSelected));
  }, []);

  function changeSiteInput(text: string): void {
    setSiteInput(text);
    setSiteError(null);
  }

  function submitSiteInput(): BlockRules | null {
    const result = parseSiteInput(siteInput);
    if ('error' in result) {
      setSiteError(result.error);
      return null;
    }
    const updatedRules = updateRules(rules, 'domains', result.domain, true);
    setRules(updatedRules);
    changeSiteInput('');
    return updatedRules;
  }

  return {
    initialRules,
    rules,
    hasChanges:
      siteInput.trim() !== '' ||
      encodeBlockRules(rules) !== encodeBlockRules(initialRules),
    siteInput,
    siteError,
    setRule,
    changeSiteInput,
    submitSiteInput,
  };
}
