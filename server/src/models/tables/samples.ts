export interface SamplesTables {}
