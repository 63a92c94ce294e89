/** Lets every task settle, so that one failure stops no other, then throws the failures together. */
export async function awaitAllTasks(tasks: Promise<void>[], description: string): Promise<void> {
  const results = await Promise.allSettled(tasks);
  const errors = results
    .filter((result) => result.status === 'rejected')
    .map(({ reason }) => reason);
  if (errors.length > 0) {
    throw new AggregateError(
      errors,
      `${errors.length} of ${tasks.length} ${description} threw an error`,
    );
  }
}
