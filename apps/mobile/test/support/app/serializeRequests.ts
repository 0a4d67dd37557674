/** Returns everything that the app has sent to the backend, or tried to send while offline. */
export function serializeRequests({ addressService, narrationService, placesService, walkService }) {
  return JSON.stringify(
    [placesService, addressService, narrationService, walkService].map(({ requests }) => requests),
  );
}
