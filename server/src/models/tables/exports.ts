export interface ExportsTables {}
