import type { EntryTypes } from '@reading-focus/domain/changeEntries';

export type TableName = keyof EntryTypes;

type ColumnType =
  'boolean' | 'date' | 'integer' | 'text' | 'text[]' | 'timestamptz' | 'uuid';

interface RecordTable<T> {
  name: string;
  primaryKey: string;
  /** A field's column has the same name in snake case. */
  fields: Record<Exclude<keyof T, 'baseUpdatedAt'>, ColumnType>;
}

export const RECORD_TABLES: {
  [Name in TableName]: RecordTable<EntryTypes[Name]>;
} = {
  books: {
    name: 'books',
    primaryKey: 'user_id, id',
    fields: {
      id: 'uuid',
      title: 'text',
      authors: 'text[]',
      isbn: 'text',
      coverUrl: 'text',
      format: 'text',
      category: 'text',
      totalPages: 'integer',
      currentPage: 'integer',
      currentPercent: 'integer',
      progressUpdatedAt: 'timestamptz',
      progressUnit: 'text',
      status: 'text',
      lastOpenedAt: 'timestamptz',
      createdAt: 'timestamptz',
      updatedAt: 'timestamptz',
    },
  },
  chapters: {
    name: 'chapters',
    primaryKey: 'user_id, id',
    fields: {
      id: 'uuid',
      bookId: 'uuid',
      index: 'integer',
      title: 'text',
      completed: 'boolean',
      completedAt: 'timestamptz',
      updatedAt: 'timestamptz',
    },
  },
  notes: {
    name: 'notes',
    primaryKey: 'user_id, id',
    fields: {
      id: 'uuid',
      bookId: 'uuid',
      chapterId: 'uuid',
      sessionId: 'uuid',
      kind: 'text',
      text: 'text',
      aiSummary: 'text',
      createdAt: 'timestamptz',
      updatedAt: 'timestamptz',
    },
  },
  readingWindows: {
    name: 'reading_windows',
    primaryKey: 'user_id, id',
    fields: {
      id: 'text',
      slot: 'text',
      startMin: 'integer',
      endMin: 'integer',
      enabled: 'boolean',
      updatedAt: 'timestamptz',
    },
  },
  sessions: {
    name: 'sessions',
    primaryKey: 'user_id, id',
    fields: {
      id: 'uuid',
      bookId: 'uuid',
      plannedMin: 'integer',
      startedAt: 'timestamptz',
      endedAt: 'timestamptz',
      startPage: 'integer',
      endPage: 'integer',
      state: 'text',
      focusScore: 'integer',
      comprehensionScore: 'integer',
      aiFeedback: 'text',
      noteId: 'uuid',
      localDate: 'date',
      dailyTargetMin: 'integer',
      updatedAt: 'timestamptz',
    },
  },
  reviews: {
    name: 'reviews',
    primaryKey: 'user_id, id',
    fields: {
      id: 'uuid',
      recallCount: 'integer',
      reviewedDate: 'date',
      updatedAt: 'timestamptz',
    },
  },
  deletions: {
    name: 'deletions',
    primaryKey: 'user_id, id, record_type',
    fields: { recordType: 'text', id: 'uuid', deletedAt: 'timestamptz' },
  },
  settings: {
    name: 'user_settings',
    primaryKey: 'user_id',
    fields: {
      dailyTargetMin: 'integer',
      timezone: 'text',
      analyticsOptIn: 'boolean',
      updatedAt: 'timestamptz',
    },
  },
};
