import {createContext, useContext} from 'react';

import type {Formatter} from '../../../translation/formatter';

export const FormatterContext = createContext<Formatter | null>(null);

export function useFormatter(): Formatter {
  const formatter = useContext(FormatterContext);
  if (!formatter) {
    throw new Error('useFormat requires a FormatterContext provider');
  }
  return formatter;
}
