export interface ClothingTables {}
