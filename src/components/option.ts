export interface Option<Value> {
  readonly value: Value;
  readonly label: string;
}
