/**
 * Axios selects XMLHttpRequest here, as it does on a phone. This environment also enforces CORS.
 *
 * @jest-environment jsdom
 * @jest-environment-options {"customExportConditions": ["node", "require"]}
 */
import { connectClient } from '@tests/support/faaFixtures';

it('fetches through XMLHttpRequest', async () => {
  const sendSpy = jest.spyOn(XMLHttpRequest.prototype, 'send');
  const { source } = await connectClient();

  expect(await source.fetchNotams('EGLL')).toHaveLength(1);
  expect(sendSpy).toHaveBeenCalledTimes(2);
});

it.each(['oversizedBody', 'oversizedStream'] as const)('refuses the fault %s', async (fault) => {
  const { source, server } = await connectClient({ timeoutMs: 100_000 });
  server.setFault(fault);

  await expect(source.fetchNotams('EGLL')).rejects.toThrow('more than 25000000 bytes');
});
