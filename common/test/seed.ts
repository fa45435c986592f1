import fc from "fast-check";

// The same cases on every run; set TEST_SEED to try others.
fc.configureGlobal({ seed: Number(process.env.TEST_SEED ?? 2027) });
