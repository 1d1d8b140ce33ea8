import { mapInSlices } from './mapInSlices';

afterEach(() => jest.restoreAllMocks());

describe('mapInSlices', () => {
  it('converts every item in order', async () => {
    expect(await mapInSlices([3, 1, 2], String)).toEqual(['3', '1', '2']);
  });

  it('lets a timer run after an item that uses up the slice', async () => {
    const events: string[] = [];
    jest.spyOn(performance, 'now').mockImplementation(() => events.length * 100);

    await mapInSlices(['first', 'second'], (item) => {
      events.push(item);
      if (item === 'first') setTimeout(() => events.push('timer'));
    });

    expect(events).toEqual(['first', 'timer', 'second']);
  });
});
