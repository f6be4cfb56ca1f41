/** Like `Promise.all`, but rejects only after all `tasks` have settled, so none outlives the call. */
export async function waitForAll(tasks: readonly Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(tasks);
  await Promise.all(tasks);
}
