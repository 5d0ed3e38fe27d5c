import countBy from 'lodash/countBy';
import range from 'lodash/range';
import {
  findInvalidDocuments,
  getEditOutcome,
  readViews,
} from './simulation/invariants';
import { runSimulation } from './simulation/runSimulation';

// dev/commands/soak.js sets these.
const FIRST_SEED = Number(process.env.SOAK_FIRST_SEED ?? 1);
const ROUND_COUNT = Number(process.env.SOAK_ROUND_COUNT ?? 1);
const OPERATION_COUNT = Number(process.env.SOAK_OPERATION_COUNT ?? 80);
const ROUND_TIMEOUT_MS = 600000;

if (process.env.SOAK_ROUND_COUNT) {
  jest.retryTimes(0);
}

const operationNames = [];
const editOutcomes = [];

test.each(range(FIRST_SEED, FIRST_SEED + ROUND_COUNT))(
  'three clients converge and lose no edit under random faults (seed %i)',
  async seed => {
    const simulation = await runSimulation({
      seed,
      operationCount: OPERATION_COUNT,
    });

    const edits = [...simulation.ledger.edits.values()].map(edit => ({
      ...edit,
      outcome: getEditOutcome(simulation, edit),
    }));
    operationNames.push(...simulation.operationNames);
    editOutcomes.push(...edits.map(edit => edit.outcome));
    const { caches, serverViews } = await readViews(simulation);
    expect(caches).toEqual(serverViews);
    expect(edits.filter(edit => edit.outcome === 'lost')).toEqual([]);
    expect(simulation.ledger.violations).toEqual([]);
    expect(await findInvalidDocuments(simulation)).toEqual([]);
  },
  ROUND_TIMEOUT_MS,
);

afterAll(() => {
  if (process.env.SOAK_ROUND_COUNT) {
    console.log({
      operations: countBy(operationNames),
      edits: countBy(editOutcomes),
    });
  }
});
