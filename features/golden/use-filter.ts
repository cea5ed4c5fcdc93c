import debounce from 'lodash/debounce';
import { useState } from 'react';

import { digitPatternSchema, type GoldenCategory } from '@domain/golden';

import type { CatalogueQuery } from './api';

const DEBOUNCE_MS = 250;

export interface Filter {
  /** Keeps the last pattern that made sense while the text does not. */
  query: CatalogueQuery;
  text: string;
  errorCode: string | undefined;
  setText: (text: string) => void;
  setCategory: (category: GoldenCategory | null) => void;
}

export function useFilter(): Filter {
  const [category, setCategory] = useState<GoldenCategory | null>(null);
  const [text, setText] = useState('');
  const [pattern, setPattern] = useState('');
  const [setPatternSoon] = useState(() => debounce(setPattern, DEBOUNCE_MS));
  return {
    query: { category, pattern },
    text,
    errorCode: digitPatternSchema.safeParse(text).error?.issues[0]?.message,
    setCategory,
    setText(typed) {
      setText(typed);
      const { success, data } = digitPatternSchema.safeParse(typed);
      if (success) setPatternSoon(data);
    },
  };
}
