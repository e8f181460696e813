import { parseTimeOfDay } from '../timeOfDay';

describe('parseTimeOfDay', () => {
  it.each(['01:42', '1:42', '1.42', '1 42', '142', '0142', ' 01:42 '])('reads %j', (text) => {
    expect(parseTimeOfDay(text)).toEqual({ hour: 1, minute: 42 });
  });

  it.each(['', '24:00', '12:60', '12', 'noon'])('rejects %j', (text) => {
    expect(parseTimeOfDay(text)).toBeUndefined();
  });
});
