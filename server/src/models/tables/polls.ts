export interface PollsTables {}
