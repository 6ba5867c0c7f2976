import { config } from "zod";

// zod would probe for `eval`, which the page's security policy forbids.
config({ jitless: true });
