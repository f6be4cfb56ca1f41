/** Exists only in the local Auth emulator. */
export const DEMO_ACCOUNT = { email: 'demo@example.com', password: 'stillmere-demo' };
