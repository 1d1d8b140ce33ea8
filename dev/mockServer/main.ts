import { memoize } from 'es-toolkit';
import { parseArgs } from 'node:util';
import { z } from 'zod';

import { createSampleFeatures } from '@dev/samples/sampleFeatures';

import { startMockFaaServer } from './mockFaaServer';
import { loadRecording } from './recording';

const USAGE =
  'Usage: npm run mock-server -- [--recording PATH] [--host ADDRESS] [--port NUMBER] [--interval-ms NUMBER]';

const argumentsSchema = z.object({
  recording: z.string().optional(),
  host: z.string().min(1).optional(),
  port: z.coerce.number().int().min(0).max(65_535).default(8787),
  'interval-ms': z.coerce.number().min(0).optional(),
});

function parseArguments(): z.infer<typeof argumentsSchema> {
  const stringOption = { type: 'string' } as const;
  const { values } = parseArgs({
    options: { recording: stringOption, host: stringOption, port: stringOption, 'interval-ms': stringOption },
  });
  const { data, error } = argumentsSchema.safeParse(values);
  if (error) throw new Error(z.prettifyError(error));
  return data;
}

async function runServer(): Promise<void> {
  const { recording: recordingPath, host, port, 'interval-ms': minRequestIntervalMs } = parseArguments();
  const recording = recordingPath === undefined ? null : loadRecording(recordingPath);
  const getFeatures =
    recording?.getFeatures ?? memoize((location: string) => createSampleFeatures(location, Date.now()));
  const { url, credentials } = await startMockFaaServer({ getFeatures, host, port, minRequestIntervalMs });

  const variables = [
    `NOTAM_API_URL=${url}`,
    `NOTAM_API_CLIENT_ID=${credentials.clientId}`,
    `NOTAM_API_CLIENT_SECRET=${credentials.clientSecret}`,
    ...(recording ? [`EXPO_PUBLIC_DEV_START_TIME=${new Date(recording.recordedAt).toISOString()}`] : []),
  ];
  console.log(
    `Serving ${recording ? `${recording.recordCount} recorded` : 'sample'} NOTAMs. Start the app with:\n`,
  );
  console.log([...variables, 'npm run dev -- --clear'].join(' \\\n'));
}

runServer().catch((error: unknown) => {
  console.error(`${String(error)}\n${USAGE}`);
  process.exitCode = 1;
});
