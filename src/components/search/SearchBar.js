import { useEffect, useEffectEvent, useState } from "react";
import { MAX_SEARCH_LENGTH } from "../../../functions/auction/searchOptions.js";
import { useOnChange } from "../../hooks/useOnChange.js";
import { SearchField } from "../forms/SearchField.js";

const DEBOUNCE_MS = 120;

/** Calls `onSearch` with debounced input. The input state is local, so a keystroke re-renders only this component. */
export const SearchBar = ({ searchText, autoFocus, onSearch }) => {
  const [inputText, setInputText] = useState(searchText);
  const submitSearch = useEffectEvent(() => {
    if (inputText.trim() !== searchText) onSearch(inputText.trim());
  });

  useEffect(() => {
    const timer = setTimeout(() => submitSearch(), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [inputText]);

  // Follows an external change to `searchText`, unless the user has typed since the last search.
  useOnChange(searchText, (previousText) => {
    if (inputText.trim() === previousText) setInputText(searchText);
  });

  return (
    <SearchField
      label="Make, model or keyword"
      maxLength={MAX_SEARCH_LENGTH}
      autoFocus={autoFocus}
      value={inputText}
      onChangeText={setInputText}
    />
  );
};
