/** Sends `requestCount` requests one after another and returns their status codes. */
export async function repeatRequest(
  requestCount: number,
  sendRequest: (index: number) => Promise<{ statusCode: number }>,
): Promise<number[]> {
  const statusCodes: number[] = [];
  for (let index = 0; index < requestCount; index += 1)
    statusCodes.push((await sendRequest(index)).statusCode);
  return statusCodes;
}
