export interface IdeasTables {}
