export function printLockWait(): void {
  console.error('Waiting for another import or removal to release its lock on the catalog');
}
