import { config } from "zod";

// Runs before any schema is made: zod would otherwise try eval, which the page's policy forbids.
config({ jitless: true });
