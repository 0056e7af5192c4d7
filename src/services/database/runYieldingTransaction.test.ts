import { sql } from 'drizzle-orm';
import { createTestServices } from '@test/support/createTestServices';
import { yieldToEventLoop } from '@/utils/scheduling';
import { runYieldingTransaction } from './runYieldingTransaction';

let database;

beforeEach(async () => {
  ({ database } = await createTestServices());
  database.run(sql`create table notes (content unique)`);
});

const insertNotes = (contents) =>
  runYieldingTransaction(database, async () => {
    for (const content of contents) {
      database.run(sql`insert into notes values (${content})`);
      await yieldToEventLoop();
    }
  });

it('rolls back the writes that precede a failure', async () => {
  await expect(insertNotes(['First', 'First'])).rejects.toThrow();

  expect(database.all(sql`select * from notes`)).toEqual([]);
});

it('reports a full disk, after which SQLite has already rolled back', async () => {
  database.all(sql`PRAGMA max_page_count = 1`);

  await expect(insertNotes(['x'.repeat(1_000_000)])).rejects.toHaveProperty(
    'cause.message',
    'database or disk is full',
  );
});
