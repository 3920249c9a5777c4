import type {Task} from '../common/Task';
import type {RecordFilter, RecordQuery} from '../database/RecordTable';

const PAGE_SIZE = 200;

interface ListableTable<Model> {
  list(query: RecordQuery): Promise<Model[]>;
}

/** Reads a table in pages, because thousands of rows in one result block the thread. */
export async function listAll<Model>(
  table: ListableTable<Model>,
  task: Task,
  filter: RecordFilter = {},
): Promise<Model[]> {
  const models: Model[] = [];
  for (let offset = 0; models.length === offset; offset += PAGE_SIZE) {
    await task.checkpoint();
    models.push(...(await table.list({...filter, limit: PAGE_SIZE, offset})));
  }
  return models;
}
