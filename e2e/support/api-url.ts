/** The address of the server that the global setup started. */
export function getApiUrl(): string {
  return process.env.E2E_API_URL!;
}
