import { runBuild } from './runBuild';

function formatError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}: ${formatError(error.cause)}` : error.message;
}

try {
  const { meta, firs } = runBuild(process.argv.slice(2), process.cwd());
  console.log(
    `Wrote version ${meta.version} with ${meta.recordCount} airports and ${firs.features.length} FIRs to assets/data/ and dist/`,
  );
} catch (error) {
  console.error(formatError(error));
  process.exitCode = 1;
}
