import X from 'lucide-react-native/icons/x';
import { type ReactElement, useDeferredValue, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { MAX_TEXT_LENGTHS } from '../../store/model/limits';
import { BackButton } from '../navigation/Screen';
import { IconButton } from '../ui/Button';
import { ScreenFrame } from '../ui/ScreenFrame';
import { Column } from '../ui/Stacks';
import { TextBox } from '../ui/TextField';
import { SearchResults } from './SearchResults';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [queryText, setQueryText] = useState('');
  const deferredQueryText = useDeferredValue(queryText);

  function clearQuery(): void {
    inputRef.current?.clear();
    inputRef.current?.focus();
    setQueryText('');
  }

  const header = (
    <>
      <BackButton />
      <Column isFlexible>
        {/* The input is uncontrolled, so a slow render cannot overwrite a later keystroke. */}
        <TextBox
          ref={inputRef}
          kind="identifier"
          label={t('common.search')}
          placeholder={t('common.search')}
          returnKeyType="search"
          maxLength={MAX_TEXT_LENGTHS.text}
          autoFocus
          onChangeText={setQueryText}
        />
      </Column>
      <IconButton icon={X} label={t('search.clear')} disabled={!queryText} onPress={clearQuery} />
    </>
  );
  return (
    <ScreenFrame header={header}>
      <SearchResults queryText={deferredQueryText.trim()} />
    </ScreenFrame>
  );
}
