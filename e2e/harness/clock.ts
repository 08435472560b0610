import type { TestServer } from './server';

/** Moves the server's clock forward. The browsers keep the real time. */
export async function advanceClock(server: TestServer, hours: number): Promise<void> {
  const response = await fetch(`${server.url}/dev/clock/advance`, {
    method: 'POST',
    body: JSON.stringify({ seconds: hours * 3600 }),
  });
  if (!response.ok) {
    throw new Error(`advancing the clock by ${hours} h failed: ${await response.text()}`);
  }
}
