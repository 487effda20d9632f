import { createContext, useContext } from 'react';

export interface Selection {
  perfumeId?: string;
  bottleId?: string;
}

export const NO_SELECTION: Selection = {};

export const SelectionContext = createContext(NO_SELECTION);

/** What is open beside this list, for the list to mark. */
export const useSelection = (): Selection => useContext(SelectionContext);

/** True in a pane that closes to leave its list showing, with nothing to go back to. */
export const BesideListContext = createContext(false);
