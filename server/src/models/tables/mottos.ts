export interface MottosTables {}
