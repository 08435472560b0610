import { html } from 'hono/html';
import type { Fault } from './faults';

export const CONTROL_PATH = '/_control';

function describeFault({ result, operation, count }: Fault): string {
  const resultName = result === 'timeout' ? result : `${result.status} ${result.code}`;
  const duration = count === undefined ? 'until cleared' : `${count} remaining`;
  return `${resultName} on ${operation ?? 'all operations'}, ${duration}`;
}

interface ControlPageContent {
  readonly resultNames: readonly string[];
  readonly operations: readonly string[];
  readonly faults: readonly Fault[];
}

export function renderControlPage({
  resultNames,
  operations,
  faults,
}: ControlPageContent): ReturnType<typeof html> {
  return html`<!doctype html>
    <html lang="en">
      <title>Galbe fake API</title>
      <style>
        body {
          max-width: 36rem;
          margin: 2rem auto;
          font: 1rem system-ui;
        }
        form,
        label {
          display: grid;
          gap: 0.5rem;
        }
      </style>
      <h1>Galbe fake API</h1>
      <form method="post" action="${CONTROL_PATH}/faults">
        <label>
          Result
          <select name="result">
            ${resultNames.map((name) => html`<option>${name}</option>`)}
          </select>
        </label>
        <label>
          Operation
          <select name="operation">
            <option value="">All operations</option>
            ${operations.map((operation) => html`<option>${operation}</option>`)}
          </select>
        </label>
        <label>
          Number of calls
          <input name="count" type="number" min="1" placeholder="Until cleared" />
        </label>
        <button>Add fault</button>
      </form>
      <h2>Active faults: ${faults.length}</h2>
      <ul>
        ${faults.map((fault) => html`<li>${describeFault(fault)}</li>`)}
      </ul>
      <form method="post" action="${CONTROL_PATH}/faults/clear">
        <button>Clear faults</button>
      </form>
    </html>`;
}
