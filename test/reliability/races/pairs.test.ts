import { createCampus } from '@/test/fixtures/campus';
import { assertInvariants, readStoredState } from '@/test/fixtures/invariants';
import { deletionRaces } from './deletionRaces';
import { mealRaces } from './mealRaces';
import { merchantRaces } from './merchantRaces';
import { monthEndRaces } from './monthEndRaces';
import { paymentRaces } from './paymentRaces';
import { runAction, runConcurrently } from './runActions';

const RACES = [...mealRaces, ...paymentRaces, ...merchantRaces, ...deletionRaces, ...monthEndRaces];

describe.each(RACES)('$title', ({ arrange, whenFirstWins, whenSecondWins }) => {
  // Concurrent with the other races, because a lock conflict is seconds of waiting in the emulator.
  test.concurrent('has the outcome of one serial order when the actions overlap', async () => {
    const campus = await createCampus({ isClockFrozen: true });
    const { actions, readState } = await arrange(campus);

    const results = await runConcurrently(campus, actions);

    expect([whenFirstWins, whenSecondWins]).toContainEqual({ results, state: await readState() });
    assertInvariants(await readStoredState(campus));
  });

  test('has the permitted outcome when the first action runs first', async () => {
    const { actions, readState } = await arrange(await createCampus({ isClockFrozen: true }));

    const results = [await runAction(actions[0]), await runAction(actions[1])];

    expect({ results, state: await readState() }).toEqual(whenFirstWins);
  });

  test('has the permitted outcome when the second action runs first', async () => {
    const { actions, readState } = await arrange(await createCampus({ isClockFrozen: true }));

    const results = [await runAction(actions[1]), await runAction(actions[0])].reverse();

    expect({ results, state: await readState() }).toEqual(whenSecondWins);
  });
});
