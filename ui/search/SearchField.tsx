// The search field, with a button that empties it.
import { useFocusEffect } from 'expo-router';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { ActivityIndicator, type TextInput } from 'react-native';
import { MAX_QUERY_LENGTH } from '../../core/airports/search/search';
import type { Search } from '../../state/search/useSearch';
import { motionMs, radius, size, space, themedStyles, useColors } from '../../theme';
import { Icon } from '../Icon';
import { TextField } from '../TextField';
import { Touchable } from '../Touchable';

export function SearchField({ search, autoFocus }: { search: Search; autoFocus?: boolean }): ReactElement {
  const styles = useStyles();
  const input = useRef<TextInput>(null);
  // The keyboard would else stay up over the airport that was opened.
  useFocusEffect(useCallback(() => () => input.current?.blur(), []));

  function clear(): void {
    search.type('');
    input.current?.focus();
  }

  return (
    <TextField
      ref={input}
      testID="search-field"
      role="searchbox"
      label="Search airports"
      placeholder="Code, name, city or country"
      icon={MagnifyingGlassIcon}
      value={search.text}
      onChangeText={search.type}
      onSubmitEditing={({ nativeEvent }) => search.submit(nativeEvent.text)}
      maxLength={MAX_QUERY_LENGTH}
      autoFocus={autoFocus}
      autoCapitalize="none"
      enterKeyHint="search"
      wellStyle={styles.well}
      after={
        <>
          {search.searching && <LateSpinner />}
          {search.text !== '' && (
            <Touchable aria-label="Clear search" onPress={clear} style={styles.clear}>
              <Icon glyph={XCircleIcon} weight="fill" />
            </Touchable>
          )}
        </>
      }
    />
  );
}

/** Most searches end within a frame or two, where a spinner would only flicker. */
function LateSpinner(): ReactElement | null {
  const { accent } = useColors();
  const [late, setLate] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLate(true), motionMs.transition);
    return () => clearTimeout(timer);
  }, []);
  return late ? <ActivityIndicator aria-label="Searching" color={accent} /> : null;
}

const useStyles = themedStyles((colors) => ({
  well: {
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  clear: { width: size.target, height: size.target, alignItems: 'center', justifyContent: 'center' },
}));
