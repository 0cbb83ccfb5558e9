import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PINNED_FONT_SCALE } from '../../theme';
import { Icon } from '../Icon';
import { IconAction } from '../IconAction';
import { TextField } from './TextField';

const MAX_SEARCH_LENGTH = 50;

interface SearchFieldProps {
  value: string;
  onChangeText(text: string): void;
  placeholder: string;
  testID?: string;
}

/** Pair with `useSearchText`, which debounces the query. */
export function SearchField({
  value,
  onChangeText,
  placeholder,
  testID,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={placeholder}
      hideLabel
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_SEARCH_LENGTH}
      maxFontSizeMultiplier={PINNED_FONT_SCALE}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search-outline" size={18} color="muted" />}
      trailing={
        value !== '' && (
          <IconAction
            icon="close-circle"
            color="muted"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
      testID={testID}
    />
  );
}
