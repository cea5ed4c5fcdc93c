// With the default young generation, npm and Babel spend a tenth of their time collecting garbage.
export const NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;
