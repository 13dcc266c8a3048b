import { configureGlobal } from "fast-check";

// Every run tries the same cases. Set PROPERTY_SEED to explore others.
configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 5374) });
