/** Creates a table with its initial rows. The function's identity names the table. */
export type TableFactory<Row> = () => Map<string, Row>;

/** The in-memory data of one fake API. Each resource declares its own tables. */
export class Database {
  private readonly tables = new Map<TableFactory<unknown>, Map<string, unknown>>();

  getTable<Row>(createTable: TableFactory<Row>): Map<string, Row> {
    const table = this.tables.get(createTable) ?? createTable();
    this.tables.set(createTable, table);
    return table as Map<string, Row>;
  }
}
