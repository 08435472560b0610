import type { Operation } from './operation';
import type { ProblemInput } from './problem';

export interface Fault {
  /** A problem document, or `timeout` for no response at all. */
  readonly result: ProblemInput | 'timeout';
  /** Every operation fails when this is absent. */
  readonly operation?: Operation;
  /** The number of calls that fail. Without it, they fail until the faults are cleared. */
  readonly count?: number;
}

export class FaultList {
  private faults: readonly Fault[] = [];

  add(fault: Fault): void {
    this.faults = [...this.faults, fault];
  }

  clear(): void {
    this.faults = [];
  }

  list(): readonly Fault[] {
    return this.faults;
  }

  /** Returns the result of the oldest fault that applies to `operation`, and decrements its count. */
  consume(operation: Operation): Fault['result'] | undefined {
    const match = this.faults.find((fault) => (fault.operation ?? operation) === operation);
    this.faults = this.faults
      .map((fault) =>
        fault === match && fault.count !== undefined ? { ...fault, count: fault.count - 1 } : fault,
      )
      .filter((fault) => fault.count !== 0);
    return match?.result;
  }
}
