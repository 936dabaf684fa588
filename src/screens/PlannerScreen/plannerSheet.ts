/** The sheet that is open over the planner. */
export type PlannerSheet =
  | {name: 'menu' | 'aircraft' | 'overrides' | 'takeOff' | 'save'}
  /** A null `legIndex` means all legs. */
  | {name: 'altitude'; legIndex: number | null}
  | {name: 'copy'; pointIndex: number};

export type OpenSheet = (sheet: PlannerSheet) => void;
