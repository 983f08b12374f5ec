/** A migration's number is its position, from 1. Append new ones; never edit one that has shipped. */
export const MIGRATIONS = [
  `CREATE TABLE records (
     owner TEXT NOT NULL,
     kind TEXT NOT NULL,
     id TEXT NOT NULL,
     body TEXT,
     stamp TEXT NOT NULL,
     base_stamp TEXT,
     state TEXT NOT NULL CHECK (state IN ('synced', 'dirty', 'rejected')),
     PRIMARY KEY (owner, kind, id)
   );
   CREATE TABLE local_values (
     owner TEXT NOT NULL,
     key TEXT NOT NULL,
     value TEXT NOT NULL,
     PRIMARY KEY (owner, key)
   );
   CREATE TABLE sync_progress (
     owner TEXT NOT NULL PRIMARY KEY,
     value TEXT NOT NULL
   );`,
  // The full image comes last, so that reading the other columns never walks through it.
  `CREATE TABLE images (
     owner TEXT NOT NULL,
     id TEXT NOT NULL,
     sent_epoch TEXT,
     thumbnail BLOB NOT NULL,
     bytes BLOB NOT NULL,
     PRIMARY KEY (owner, id)
   );`,
  'ALTER TABLE records ADD COLUMN lineage TEXT;',
];

/** Every table that holds an account's data. The wipe routine empties these. */
export const OWNED_TABLES = ['records', 'local_values', 'sync_progress', 'images'];
