import type { Schemas } from '../../../core/api/types';

export interface CaseProps {
  readonly repairCase: Schemas['Case'];
}
