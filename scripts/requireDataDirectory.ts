/** The global setup of `npm run test:data`. */
export default function requireDataDirectory(): void {
  if (!process.env.DATA_DIRECTORY) {
    throw new Error('DATA_DIRECTORY must name the directory of real data; see docs/testing.md');
  }
}
