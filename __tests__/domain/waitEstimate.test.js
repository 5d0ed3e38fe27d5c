import { DAY_MS } from '@nextword/domain/dates';
import { estimateWait, measureQueueFlow } from '@nextword/domain/waitEstimate';
import range from 'lodash/range';
import {
  collectSamples,
  summarizeSamples,
} from '../../benchmarks/waitEstimate/backtest';
import { buildPatient } from '../../dev/seed/documentBuilders';

describe('measureQueueFlow', () => {
  const now = Date.parse('2027-01-08T10:00Z');
  const subtractDays = dayCount => now - dayCount * DAY_MS;

  function buildPlacement(ageInDays, waitingDays = 200) {
    return buildPatient({
      state: 'in_treatment',
      addedAt: subtractDays(ageInDays + waitingDays),
      consentAt: subtractDays(ageInDays + waitingDays),
      placedAt: subtractDays(ageInDays),
    });
  }

  test('counts the placements of the last 180 days', () => {
    const patients = [
      buildPlacement(1),
      buildPlacement(180),
      buildPlacement(181),
    ];

    expect(measureQueueFlow(patients, 'normal', now)).toMatchObject({
      windowDays: 180,
      placementCount: 2,
    });
  });

  test.each([
    [70, 70],
    [5, 30],
  ])(
    'a first placement %i days ago gives a window of %i days',
    (ageInDays, expectedDays) => {
      expect(
        measureQueueFlow([buildPlacement(ageInDays)], 'normal', now).windowDays,
      ).toBe(expectedDays);
    },
  );

  test('ignores a patient who was entered and placed at once', () => {
    expect(
      measureQueueFlow([buildPlacement(3, 0)], 'normal', now).placementCount,
    ).toBe(0);
  });

  test.each(['placedAt', 'archivedAt'])(
    'ignores a backdated entry whose %s is on the day of its import',
    fieldName => {
      const patient = buildPatient({
        addedAt: subtractDays(300),
        consentAt: subtractDays(3),
        [fieldName]: subtractDays(2.9),
      });

      expect(measureQueueFlow([patient], 'normal', now)).toMatchObject({
        placementCount: 0,
        dropoutCount: 0,
      });
    },
  );

  test.each([
    ['urgent', 0],
    ['high', 1],
    ['normal', 2],
  ])(
    'priority %s is overtaken by %i recent arrivals',
    (priority, expectedCount) => {
      const patients = [
        buildPatient({ priority: 'urgent', addedAt: subtractDays(200) }),
        buildPatient({ priority: 'urgent', addedAt: subtractDays(5) }),
        buildPatient({ priority: 'high', addedAt: subtractDays(5) }),
        buildPatient({ priority: 'normal', addedAt: subtractDays(5) }),
      ];

      expect(
        measureQueueFlow(patients, priority, now).higherPriorityCount,
      ).toBe(expectedCount);
    },
  );

  test('counts as dropouts only unplaced patients of the same or a higher priority', () => {
    const archiveFields = {
      state: 'archived',
      addedAt: subtractDays(300),
      consentAt: subtractDays(300),
      archivedAt: subtractDays(2),
    };
    const patients = [
      buildPatient({ ...archiveFields, priority: 'high' }),
      buildPatient({ ...archiveFields, priority: 'normal' }),
      buildPatient({
        ...archiveFields,
        priority: 'high',
        placedAt: subtractDays(250),
      }),
    ];

    expect(measureQueueFlow(patients, 'high', now).dropoutCount).toBe(1);
  });
});

describe('estimateWait', () => {
  const patient = buildPatient({ preferredSlots: ['tue_afternoon'] });
  // One position a week.
  const queueFlow = {
    windowDays: 140,
    placementCount: 26,
    dropoutCount: 4,
    higherPriorityCount: 8,
  };

  test.each([
    [1, 0, 20],
    [10, 1, 33],
    [30, 3, 63],
  ])('position %i waits %i to %i weeks', (position, minWeeks, maxWeeks) => {
    expect(estimateWait(patient, position, queueFlow)).toEqual({
      status: 'estimated',
      minWeeks,
      maxWeeks,
    });
  });

  test.each([
    [['mon_morning', 'tue_morning'], 57],
    [['mon_morning', 'tue_morning', 'wed_morning', 'thu_morning'], 54],
    [[], 51],
  ])(
    'preferredSlots %j give an upper bound of %i weeks',
    (preferredSlots, expectedWeeks) => {
      expect(
        estimateWait(buildPatient({ preferredSlots }), 30, queueFlow).maxWeeks,
      ).toBe(expectedWeeks);
    },
  );

  test.each([
    [{ placementCount: 9 }, 'too_few_placements'],
    [{ placementCount: 10 }, 'estimated'],
    [{ higherPriorityCount: 25 }, 'estimated'],
    [{ higherPriorityCount: 26 }, 'not_moving'],
    [{ higherPriorityCount: 40 }, 'not_moving'],
  ])('%j gives the status %s', (overrides, expectedStatus) => {
    expect(
      estimateWait(patient, 2, { ...queueFlow, ...overrides }).status,
    ).toBe(expectedStatus);
  });

  test('an expected wait of over two years counts as not moving', () => {
    expect(estimateWait(patient, 105, queueFlow)).toEqual({
      status: 'not_moving',
    });
  });

  // Regression limits for eight seeds. The backtest checks the aim of 75% on a larger sample.
  test.each([
    [{ slotCount: 25, load: 1.1 }, 0.75],
    [{ slotCount: 80, load: 1.4 }, 0.75],
    [{ slotCount: 80, load: 2, hasPreferredSlots: false }, 0.7],
  ])(
    'the simulated coverage for %j is at least %d',
    (scenario, minCoverage) => {
      const samples = range(2001, 2009).flatMap(seed =>
        collectSamples({ ...scenario, seed }),
      );

      expect(summarizeSamples(samples).coverage).toBeGreaterThanOrEqual(
        minCoverage,
      );
    },
  );
});
