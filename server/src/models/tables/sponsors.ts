export interface SponsorsTables {}
