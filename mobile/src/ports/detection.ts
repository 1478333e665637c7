export type Detectors = object;
