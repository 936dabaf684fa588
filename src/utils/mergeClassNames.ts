import {clsx, type ClassValue} from 'clsx';
import {extendTailwindMerge} from 'tailwind-merge';

import {FONT_FAMILIES} from '@/theme/fonts';

const mergeTailwindClasses = extendTailwindMerge({
  override: {
    classGroups: {
      'font-family': [{font: Object.keys(FONT_FAMILIES)}],
      'font-weight': [],
    },
  },
  extend: {theme: {borderRadius: ['badge', 'control', 'card', 'sheet']}},
});

/** Joins class names; of two that set the same property, the later one wins. */
export function mergeClassNames(...classValues: ClassValue[]): string {
  return mergeTailwindClasses(clsx(classValues));
}
