/** Like `Promise.all`, but rejects only after every promise has settled. */
export async function settleAll<Value>(promises: Promise<Value>[]): Promise<Value[]> {
  await Promise.allSettled(promises);
  return Promise.all(promises);
}
