/** A refresh that removes most of a region usually means that the wrong file was given. */
export class ExcessiveRemovalError extends Error {
  override readonly name = 'ExcessiveRemovalError';

  constructor(region: string, removedCount: number, previousCount: number) {
    super(
      `The import would remove ${removedCount} of the ${previousCount} places of region "${region}", ` +
        'which is more than half. Check the file, or pass --force.',
    );
  }
}
