import { QueryObserver } from '@tanstack/react-query';
import { delay, noop } from 'es-toolkit';

import { createQueryClient, invalidateTopics } from './queryClient';

/** Observes the number of writes through a query whose reads end only on `finishRead`. */
function observeWriteCount() {
  const queryClient = createQueryClient();
  const pendingReads: (() => void)[] = [];
  let writeCount = 0;
  const readWriteCount = jest.fn(() => {
    const countAtStart = writeCount;
    return new Promise<number>((resolve) => pendingReads.push(() => resolve(countAtStart)));
  });
  const observer = new QueryObserver(queryClient, {
    queryKey: ['writeCount'],
    queryFn: readWriteCount,
    meta: { topics: ['notams'] },
  });
  observer.subscribe(noop);

  return {
    readWriteCount,
    getData: () => observer.getCurrentResult().data,
    async reportWrite(): Promise<void> {
      writeCount++;
      void invalidateTopics(queryClient, ['notams']);
      await delay(0);
    },
    async finishRead(): Promise<void> {
      pendingReads.shift()?.();
      await delay(0);
    },
  };
}

describe('invalidateTopics', () => {
  it('delivers the result of a read that a write overlaps', async () => {
    const { reportWrite, finishRead, getData } = observeWriteCount();

    await reportWrite();
    await finishRead();

    expect(getData()).toBe(0);
  });

  it('reads once more for all writes that overlap a read', async () => {
    const { reportWrite, finishRead, getData, readWriteCount } = observeWriteCount();

    await reportWrite();
    await reportWrite();
    await finishRead();
    await finishRead();

    expect(getData()).toBe(2);
    expect(readWriteCount).toHaveBeenCalledTimes(2);
  });

  it('misses no write that overlaps the repeated read', async () => {
    const { reportWrite, finishRead, getData } = observeWriteCount();
    await reportWrite();
    await finishRead();

    await reportWrite();
    await finishRead();
    await finishRead();

    expect(getData()).toBe(2);
  });
});
