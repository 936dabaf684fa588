import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';

/** Follows `value` only while the screen is on top, so that a covered screen calculates nothing from it. */
export function useValueWhileFocused<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [valueAtBlur, setValueAtBlur] = useState<{value: Value} | null>(null);
  if (isFocused !== (valueAtBlur === null)) {
    setValueAtBlur(isFocused ? null : {value});
  }
  return isFocused || valueAtBlur === null ? value : valueAtBlur.value;
}
