import {atom} from 'jotai';

/** The number of open sheets that have a backdrop. */
export const modalSheetCountAtom = atom(0);
