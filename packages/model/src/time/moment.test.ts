import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { customTimeFault } from './customTime';
import { parseDateText } from './dateText';
import { advance, atOffset, epochOf, instant, readWall, toIso, wallAt } from './moment';
import { at, epochs, moments, SEEDED, zoneRules, ZONES } from './times.test.support';

describe('reading a clock face in a zone', () => {
  test.each([
    ['Europe/Berlin', '2024-07-01T12:00:00', 'plain', '2024-07-01T10:00:00Z'],
    ['Europe/Berlin', '2024-03-31T02:30:00', 'gap', '2024-03-31T01:30:00Z'],
    ['Europe/Berlin', '2024-03-31T03:00:00', 'plain', '2024-03-31T01:00:00Z'],
    ['Europe/Berlin', '2024-10-27T02:30:00', 'repeat', '2024-10-27T00:30:00Z'],
    ['America/Sao_Paulo', '2018-11-04T00:00:00', 'gap', '2018-11-04T03:00:00Z'],
    ['Australia/Lord_Howe', '2024-04-07T01:45:00', 'repeat', '2024-04-06T14:45:00Z'],
    ['Asia/Kathmandu', '2024-01-01T00:00:00', 'plain', '2023-12-31T18:15:00Z'],
    ['Pacific/Apia', '2011-12-30T12:00:00', 'gap', '2011-12-30T22:00:00Z'],
  ])('%s at %s is a %s', (zone, face, kind, utc) => {
    expect(readWall(at(face).wallMs, zoneRules(zone))).toMatchObject({ kind, epochMs: Date.parse(utc) });
  });

  test('a face that was shown leads back to its instant', () => {
    fc.assert(
      fc.property(fc.constantFrom(...ZONES), epochs, (zone, epochMs) => {
        const rules = zoneRules(zone);
        expect(Object.values(readWall(wallAt(epochMs, rules(epochMs)), rules))).toContain(epochMs);
      }),
      SEEDED,
    );
  });
});

test('an instant stays the same at any offset', () => {
  fc.assert(
    fc.property(epochs, fc.integer({ min: -720, max: 840 }), (epochMs, offset) => {
      expect(epochOf(atOffset(instant(epochMs), offset), () => 0)).toBe(epochMs);
    }),
    SEEDED,
  );
});

test('every moment reads back from its ISO text', () => {
  fc.assert(
    fc.property(moments, (moment) => void expect(parseDateText(toIso(moment))).toEqual(moment)),
    SEEDED,
  );
});

test('a bare day does not advance', () => {
  expect(toIso(advance(at('2024-02-03'), 2 * 86_400_000))).toBe('2024-02-03');
});

test('a typed time runs from 1970 to one year from now', () => {
  const [now, limit] = [Date.UTC(2024, 2, 5), Date.UTC(2025, 2, 5)];
  const faults = [-1, 0, limit, limit + 1].map((epochMs) => customTimeFault(epochMs, now));
  expect(faults).toEqual(['too-early', null, null, 'too-late']);
});
