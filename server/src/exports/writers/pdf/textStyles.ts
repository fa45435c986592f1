import type { TextStyle } from "./paper";

export const HEADING: TextStyle = { size: 14, weight: "bold" };
export const PLAIN: TextStyle = { size: 10 };
export const BOLD: TextStyle = { size: 10, weight: "bold" };
