import { sql } from 'kysely';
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

  async '200-todo-lists'(schema) {
    await schema.createTable('todoLists', {
      id: 'text primary key',
      name: 'text not null',
      nameKey: 'text not null',
      ownerId: 'text not null references users',
      roomId: 'text',
      membersVersion: 'bigint not null',
      open: 'bigint not null',
      done: 'bigint not null',
      blocked: 'bigint not null',
      unassigned: 'bigint not null',
      createdAt: 'bigint not null',
      archivedAt: 'bigint',
      deletedAt: 'bigint',
      sections: 'text not null',
    });
    await schema.createIndex('todoLists', ['roomId'], { onlyWith: 'roomId' });
    await schema.createIndex('todoLists', ['deletedAt'], { onlyWith: 'deletedAt' });

    await schema.createTable(
      'todoListMembers',
      {
        listId: 'text not null references "todoLists" on delete cascade',
        userId: 'text not null references users',
        standing: 'bigint not null',
      },
      { primaryKey: ['listId', 'userId'] },
    );
    await schema.createIndex('todoListMembers', ['userId', 'listId']);
  },

  async '201-todos-in-lists'(schema) {
    const todos = schema.db.schema.alterTable('todos');
    const filtered = ['sortKey', 'id', 'searchBits'];
    const wasByCreator = ['creatorId', 'shelf', 'groupKey', ...filtered];
    await schema.dropIndex('todos', ['assigneeId', 'shelf', ...filtered]);
    await schema.dropIndex('todos', wasByCreator);
    await schema.dropIndex('todos', wasByCreator, { onlyWith: 'extension' });
    await schema.dropIndex('todos', ['assigneeId', 'remindAt'], { onlyWith: 'remindAt' });
    await todos.dropColumn('searchBits').execute();
    await todos.renameColumn('shelf', 'state').execute();

    // SQLite cannot lift a column's `not null`, so the column is replaced.
    await todos.renameColumn('assigneeId', 'formerAssigneeId').execute();
    await schema.addColumn('todos', 'assigneeId', 'text references users');
    await sql`update todos set "assigneeId" = "formerAssigneeId"`.execute(schema.db);
    await todos.dropColumn('formerAssigneeId').execute();

    await schema.addColumn('todos', 'listId', 'text references "todoLists"');
    await schema.addColumn('todos', 'sectionId', 'text');
    await schema.addColumn('todos', 'sectionRank', 'bigint');
    await schema.addColumn('todos', 'orderKey', 'text');
    await schema.addColumn('todos', 'personKey', 'text');
    await schema.addColumn('todos', 'followerIds', "text not null default '[]'");

    const byCreator = ['creatorId', 'state', 'groupKey', 'sortKey', 'id'];
    await schema.createIndex('todos', ['assigneeId', 'state', 'sortKey', 'id', 'listId']);
    await schema.createIndex('todos', byCreator);
    await schema.createIndex('todos', byCreator, { onlyWith: 'extension' });
    for (const person of ['assigneeId', 'creatorId']) {
      await schema.createIndex('todos', [person, 'remindAt'], { onlyWith: 'remindAt' });
    }
    for (const order of [
      ['sectionRank', 'orderKey', 'id'],
      ['personKey', 'sortKey', 'id'],
      ['sortKey', 'id', 'overdueAt'],
    ]) {
      await schema.createIndex('todos', ['listId', 'state', ...order], { onlyWith: 'listId' });
    }
  },

  async '202-labels-of-lists'(schema) {
    await schema.createTable(
      'todoLabelUses',
      { audienceId: 'text not null', label: 'text not null', uses: 'bigint not null' },
      { primaryKey: ['audienceId', 'label'] },
    );
    await sql`insert into "todoLabelUses" select "userId", label, uses from "todoLabels"`.execute(
      schema.db,
    );
    await schema.db.schema.dropTable('todoLabels').execute();
  },

  async '290-series-of-todos'(schema) {
    await schema.addColumn('todos', 'seriesId', 'text');
    await sql`with recursive chain (id, "seriesId") as (
        select id, id from (
          select id from todos where "nextId" is not null except select "nextId" from todos
        ) as firsts
        union all
        select todos."nextId", chain."seriesId" from chain join todos on todos.id = chain.id
        where todos."nextId" is not null
      )
      update todos set "seriesId" = chain."seriesId" from chain where chain.id = todos.id
    `.execute(schema.db);
    await schema.createIndex('todos', ['seriesId', 'status', 'id'], { onlyWith: 'seriesId' });
  },
};
