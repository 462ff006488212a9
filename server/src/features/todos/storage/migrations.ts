import type { Migrations } from '../../../platform/database/migrations';

export const migrations: Migrations = {
  async '060-todos'(schema) {
    await schema.createTable('todos', {
      id: 'text primary key',
      creatorId: 'text not null references users',
      assigneeId: 'text not null references users',
      status: 'text not null',
      priority: 'text',
      due: 'text',
      dueTime: 'text',
      timeZone: 'text not null',
      originalDue: 'text',
      nextId: 'text',
      remindBeforeMin: 'bigint',
      reminderChosen: 'smallint not null',
      blockedBy: 'text',
      commentCount: 'bigint not null',
      createdAt: 'bigint not null',
      doneAt: 'bigint',
      deletedAt: 'bigint',
      version: 'bigint not null',
      dueAt: 'bigint',
      overdueAt: 'bigint',
      remindAt: 'bigint',
      shelf: 'text not null',
      groupKey: 'text not null',
      sortKey: 'text not null',
      searchBits: 'bigint not null',
      series: 'text',
      extension: 'text',
      source: 'text',
      attachmentIds: 'text not null',
      labels: 'text not null',
      labelKeys: 'text not null',
      // Long values last, so that counting and filtering need not read past them.
      title: 'text not null',
      searchText: 'text not null',
      steps: 'text not null',
      notes: 'text',
    });
    const inOrder = ['sortKey', 'id', 'searchBits'];
    await schema.createIndex('todos', ['assigneeId', 'shelf', ...inOrder]);
    await schema.createIndex('todos', ['creatorId', 'shelf', 'groupKey', ...inOrder]);
    await schema.createIndex('todos', ['creatorId', 'shelf', 'groupKey', ...inOrder], {
      onlyWith: 'extension',
    });
    await schema.createIndex('todos', ['assigneeId', 'remindAt'], { onlyWith: 'remindAt' });
    await schema.createIndex('todos', ['deletedAt'], { onlyWith: 'deletedAt' });

    await schema.createTable('todoEntries', {
      id: 'text primary key',
      todoId: 'text not null references todos on delete cascade',
      authorId: 'text not null references users',
      content: 'text not null',
      createdAt: 'bigint not null',
    });
    await schema.createIndex('todoEntries', ['todoId', 'id']);

    await schema.createTable(
      'todoLabels',
      { userId: 'text not null references users', label: 'text not null', uses: 'bigint not null' },
      { primaryKey: ['userId', 'label'] },
    );
  },

  async '200-todos-plain-indexes'(schema) {
    const filtered = ['sortKey', 'id', 'searchBits'];
    await schema.dropIndex('todos', ['assigneeId', 'shelf', ...filtered]);
    await schema.dropIndex('todos', ['creatorId', 'shelf', 'groupKey', ...filtered]);
    await schema.dropIndex('todos', ['creatorId', 'shelf', 'groupKey', ...filtered], {
      onlyWith: 'extension',
    });
    await schema.db.schema.alterTable('todos').dropColumn('searchBits').execute();
    await schema.db.schema.alterTable('todos').renameColumn('shelf', 'state').execute();

    const byCreator = ['creatorId', 'state', 'groupKey', 'sortKey', 'id'];
    await schema.createIndex('todos', ['assigneeId', 'state', 'sortKey', 'id']);
    await schema.createIndex('todos', byCreator);
    await schema.createIndex('todos', byCreator, { onlyWith: 'extension' });
  },
};
