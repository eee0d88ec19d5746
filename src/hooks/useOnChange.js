import { useEffect, useRef } from "react";

/** Calls `onChange(previousValue)` after `value` changes, but not on mount. */
export const useOnChange = (value, onChange) => {
  const valueRef = useRef(value);
  useEffect(() => {
    const previousValue = valueRef.current;
    valueRef.current = value;
    if (previousValue !== value) onChange(previousValue);
  });
};
